#!/bin/sh
# The virtual machine's first process. wlan0 is the camera's; two more radios are routers'.
export PATH=/usr/local/bin:/usr/sbin:/usr/bin
/lib/systemd/systemd-udevd --daemon
modprobe mac80211_hwsim radios=3
udevadm trigger && udevadm settle
ip link set lo up
ip netns add routers
for phy in phy1 phy2; do iw phy $phy set netns name routers; done
mkdir -p /run/dbus && dbus-daemon --system
wpa_supplicant -u -B
NetworkManager
nm-online --wait-for-startup --quiet
NetworkManager --version

node --test --test-reporter=spec $OPTIONS /mnt/.ci/wifi/radio.test.js </dev/null &&
  echo 'Wi-Fi tests passed'
sleep 1
echo b >/proc/sysrq-trigger
