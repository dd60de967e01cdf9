#!/usr/bin/env bash
# Runs a command on Node 24 from conda-forge, in a copy of the project.
#   .ci/node24.sh npm test -- server
set -euo pipefail
[ $# -gt 0 ] || { echo "usage: $0 COMMAND [ARGUMENT]..." >&2; exit 2; }

root=$(cd "$(dirname "$0")/.." && pwd)
node24=$root/.cache/node24
if [ ! -x "$node24/bin/node" ]; then
  command -v micromamba >/dev/null || {
    echo "Node 24 is missing. Unpack it into $node24, or install micromamba so that it can be fetched." >&2
    exit 1
  }
  micromamba create -q -y -p "$node24" --override-channels -c conda-forge nodejs=24
fi

copy=$(mktemp -d "$root/.cache/node24-copy.XXXXXX")
trap 'rm -rf "$copy"' EXIT
tar -C "$root" -c --exclude=node_modules --exclude=./{.git,.cache,data,app/build,app/dist} . | tar -C "$copy" -x
# Packages are hard links, except for what the set-up rewrites when it finds another version of Node.
for folder in node_modules app/node_modules; do
  [ ! -d "$root/$folder" ] || cp -al "$root/$folder" "$copy/$folder"
done
for own in node_modules/{better-sqlite3,.package-lock.json}; do
  rm -rf "${copy:?}/$own"
  cp -a "$root/$own" "$copy/$own"
done

cd "$copy"
unset npm_execpath npm_node_execpath npm_config_local_prefix
export PATH=$node24/bin:$PATH:$root/.cache/peers/bin
# Unoptimised, SQLite compiles in a fraction of the time.
export npm_config_nodedir=$node24 CFLAGS=-O0 CXXFLAGS=-O0
# Tests start the same programs hundreds of times.
export NODE_COMPILE_CACHE=$copy/.cache/compiled
echo "Node $(node --version)"
"$@"
