#!/usr/bin/env bash
# Runs the Wi-Fi driver against real NetworkManager and hostapd, on Debian's kernel with
# simulated radios, in a virtual machine that has no network. It needs root on amd64 Debian,
# and is no part of .ci/run. ACCEL=kvm is quicker, where it works. Arguments go to `node --test`.
set -euo pipefail
root=$(cd "$(dirname "$0")/../.." && pwd)
vm=$root/.cache/wifi-vm

if [ ! -f "$vm/disk" ]; then
  command -v qemu-system-x86_64 mmdebstrap mke2fs | wc -l | grep -qx 3 ||
    { apt-get update && apt-get install -y --no-install-recommends qemu-system-x86 mmdebstrap e2fsprogs; }
  rm -rf "$vm" && mkdir -p "$vm"
  mmdebstrap --variant=apt "$(. /etc/os-release && echo "$VERSION_CODENAME")" "$vm/files" \
    --include=linux-image-amd64,network-manager,wpasupplicant,hostapd,dnsmasq-base,dbus,iw,iproute2,rfkill
  cp -L "$vm"/files/{vmlinuz,initrd.img} "$vm"
  printf '#!/bin/sh\nmount -t 9p -o ro project /mnt && exec /mnt/.ci/wifi/boot.sh\n' >"$vm/files/start"
  chmod +x "$vm/files/start"
  cp "$(node -p process.execPath)" "$vm/files/usr/local/bin/node"
  mke2fs -q -t ext4 -d "$vm/files" "$vm/disk" 2G
  rm -rf "$vm/files"
fi

qemu-system-x86_64 -accel "${ACCEL:-tcg}" -m 1G -nographic -nic none -no-reboot \
  -kernel "$vm/vmlinuz" -initrd "$vm/initrd.img" -drive "file=$vm/disk,format=raw,if=virtio,snapshot=on" \
  -virtfs "local,path=$root,mount_tag=project,security_model=none,readonly=on,multidevs=remap" \
  -append "root=/dev/vda rw console=ttyS0 quiet panic=-1 init=/start OPTIONS=\"$*\"" </dev/null | tee "$vm/log"
grep -q '^Wi-Fi tests passed' "$vm/log"
