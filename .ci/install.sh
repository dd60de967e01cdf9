#!/usr/bin/env bash
# Installs whichever of the packages in packages.txt are missing.
set -euo pipefail

missing=()
for name in $(sed 's/#.*//' "$(dirname "$0")/packages.txt"); do
  [ "$(dpkg-query -W -f '${db:Status-Status}' "$name" 2>/dev/null)" = installed ] || missing+=("$name")
done
((${#missing[@]})) || exit 0

as_root() { if [ "$(id -u)" = 0 ]; then "$@"; else sudo "$@"; fi; }
# One stale source is enough to fail the update.
as_root apt-get update -qq || true
as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${missing[@]}"
