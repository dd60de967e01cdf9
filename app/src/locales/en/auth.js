export default {
  signIn: 'Sign in',
  createAccount: 'Create an account',
  register: 'Register',
  forgot: 'Forgot password?',
  backToSignIn: 'Back to sign in',
  expired: 'This device was signed out. Sign in again to continue.',
  contact: 'E-mail or phone number',
  password: 'Password',
  newPassword: 'New password',
  passwordRule: 'At least 8 characters, with a letter and a digit.',
  name: 'Your name (optional)',
  nameHelper: 'People you share cameras with see it.',
  server: {
    label: 'Server address',
    helper: 'Your server prints it when it starts.',
    format:
      'Enter the address that your server prints, such as https://192.168.1.20:8080.',
    plain:
      'Use the https:// address. Plain HTTP would show your password to others on the network.',
    silent:
      'Nothing answered at {{server}}. Check the address, that this phone trusts the server’s certificate, and that system settings let this app use the local network.',
    other:
      '{{server}} is not a Smart Camera server. Check the address and its port.'
  },
  code: {
    title: 'Enter your code',
    label: 'Verification code',
    verify: 'Verify',
    mail: 'Look for a 6-digit code in the e-mail to {{contact}}, and in its spam folder.',
    unknown: 'Enter the 6-digit code that was sent for {{contact}}.',
    sms: 'Look for a 6-digit code in the text message to {{contact}}.',
    console:
      'The 6-digit code for {{contact}} is printed in the server’s console, the window where the server runs. Look there, or ask the person who runs it.',
    nothingCame:
      'If nothing comes within a minute, ask the person who runs the server: a code that cannot be sent is printed in its console.',
    invitedOnly:
      'If nobody invited you, or nothing comes within a minute, ask the person who runs the server: the code is then printed in its console.',
    waiting: 'You asked for a code for {{contact}}.',
    resend: 'Send a new code',
    resent: 'You asked for a new code',
    resentBody: 'The earlier code no longer works.',
    lost: 'No code is waiting on this page. Go back and register to get one.'
  },
  reset: {
    title: 'Reset your password',
    how: 'You will get a code that lets you choose a new password.',
    ifKnown: 'A code comes only if this address or number has an account.',
    send: 'Send code',
    save: 'Save and sign in'
  }
}
