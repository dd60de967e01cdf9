// gjs -m gstreamer.js HEARD PATH=FILE...: GStreamer's ONVIF RTSP server on port 554, for admin / secret.
// It writes what arrives on a backchannel to HEARD, as 16-bit samples at 8 kHz.
import GLib from 'gi://GLib'
import Gst from 'gi://Gst?version=1.0'
import GstRtsp from 'gi://GstRtsp?version=1.0'
import Server from 'gi://GstRtspServer?version=1.0'
import { programArgs } from 'system'

const [heard, ...streams] = programArgs
Gst.init(null)

const token = Server.RTSPToken.new()
token.set_string('media.factory.role', 'user')
const auth = Server.RTSPAuth.new()
auth.set_supported_methods(GstRtsp.RTSPAuthMethod.DIGEST)
auth.add_digest('admin', 'secret', token)

const server = Server.RTSPOnvifServer.new()
server.set_service('554')
server.set_auth(auth)

for (const stream of streams) {
  const [path, file] = stream.split('=')
  const factory = Server.RTSPOnvifMediaFactory.new()
  factory.set_media_gtype(Server.RTSPOnvifMedia)
  factory.set_launch(
    `( filesrc location=${file} ! qtdemux ! h264parse ! rtph264pay name=pay0 pt=96 config-interval=-1 )`
  )
  factory.set_backchannel_launch(
    `( capsfilter name=depay_backchannel caps="application/x-rtp,media=audio,payload=0,clock-rate=8000,encoding-name=PCMU"
       ! rtppcmudepay ! mulawdec ! filesink location=${heard} append=true buffer-mode=2 async=false sync=false )`
  )
  factory.add_role_from_structure(
    Gst.Structure.from_string(
      'user, media.factory.access=true, media.factory.construct=true'
    )[0]
  )
  server.get_mount_points().add_factory(path, factory)
}

server.attach(null)
console.warn('listening')
new GLib.MainLoop(null, false).run()
