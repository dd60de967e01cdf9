#!/usr/bin/env bash
# Runs a command with PostgreSQL and an S3 store (SeaweedFS) on loopback, named in
# SMARTCAM_TEST_DATABASE and SMARTCAM_TEST_S3. Installs them if they are missing.
#   .ci/stores.sh npm test -- server
set -euo pipefail
[ $# -gt 0 ] || { echo "usage: $0 COMMAND [ARGUMENT]..." >&2; exit 2; }

root=$(cd "$(dirname "$0")/.." && pwd)
export PATH=$PATH:$root/.cache/seaweedfs/bin

# PostgreSQL refuses to run as root.
as_postgres() { if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi; }
postgres_bin() { printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1; }

if [ ! -x "$(postgres_bin)/initdb" ] || ! command -v curl >/dev/null; then
  bash "$root/.ci/install.sh"
fi
if ! command -v weed >/dev/null; then
  command -v micromamba >/dev/null || {
    echo 'SeaweedFS is missing. Put "weed" on PATH, or install micromamba so that it can be fetched.' >&2
    exit 1
  }
  micromamba create -q -y -p "$root/.cache/seaweedfs" --override-channels -c conda-forge seaweedfs
fi

work=$(mktemp -d)
weed_pid=
stop() {
  if [ -n "$weed_pid" ]; then
    { kill -KILL "$weed_pid" && wait "$weed_pid"; } 2>/dev/null || true
    rm -f /tmp/seaweedfs-{"master-grpc-$master_rpc","volume-grpc-$volume_rpc","filer-grpc-$filer_rpc","s3-grpc-$s3_rpc"}.sock
  fi
  [ ! -f "$work/pg/data/postmaster.pid" ] ||
    as_postgres "$(postgres_bin)/pg_ctl" -s -D "$work/pg/data" -m immediate stop
  rm -rf "$work"
}
trap stop EXIT

read -r pg master master_rpc volume volume_rpc filer filer_rpc s3 s3_rpc secret < <(node -e '
  const listen = () => new Promise((done) => {
    const server = net.createServer().listen(0, "127.0.0.1", () => done(server.address().port))
  })
  Promise.all(Array.from({ length: 9 }, listen)).then((ports) => {
    console.log(ports.join(" "), crypto.randomUUID())
    process.exit()
  })')

mkdir -m 700 "$work/pg" "$work/weed"
echo "$secret" >"$work/pg/password"
if [ "$(id -u)" = 0 ]; then chmod 711 "$work" && chown -R postgres "$work/pg"; fi
as_postgres "$(postgres_bin)/initdb" -D "$work/pg/data" -U smartcam -E UTF8 --no-sync \
  -A scram-sha-256 --pwfile "$work/pg/password" >/dev/null
as_postgres "$(postgres_bin)/pg_ctl" -s -w -D "$work/pg/data" -l "$work/pg/log" \
  -o "-h 127.0.0.1 -p $pg -k $work/pg -c max_connections=300 -c fsync=off -c jit=off -c autovacuum=off" start

cat >"$work/weed/s3.json" <<JSON
{ "identities": [{ "name": "smartcam", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{ "accessKey": "smartcam", "secretKey": "$secret" }] }] }
JSON
(cd "$work/weed" && exec weed server -dir . -ip 127.0.0.1 -ip.bind 127.0.0.1 \
  -master.telemetry=false -master.peers none -master.volumeSizeLimitMB 256 -volume.max 30 \
  -master.port "$master" -master.port.grpc "$master_rpc" \
  -volume.port "$volume" -volume.port.grpc "$volume_rpc" \
  -filer.port "$filer" -filer.port.grpc "$filer_rpc" -filer.localSocket filer.sock \
  -s3 -s3.port "$s3" -s3.port.grpc "$s3_rpc" -s3.port.iceberg 0 -s3.localSocket s3.sock \
  -s3.config s3.json >log 2>&1) &
weed_pid=$!

put() {
  curl -sf -m 60 --noproxy '*' -o /dev/null -X PUT --data-binary "$2" -H 'content-type: text/plain' \
    --aws-sigv4 aws:amz:us-east-1:s3 -u "smartcam:$secret" \
    -H 'x-amz-content-sha256: UNSIGNED-PAYLOAD' "http://127.0.0.1:$s3/$1"
}
tries=0
until put clips '' || true; put clips/ready yes; do
  if ! kill -0 "$weed_pid" || ((++tries > 120)); then
    tail -n 20 "$work/weed/log" >&2
    echo 'SeaweedFS did not start.' >&2
    exit 1
  fi
  sleep 0.5
done

# A new SeaweedFS takes one object at once, and holds the next for 15 seconds.
put clips/warm yes

export SMARTCAM_TEST_DATABASE=postgres://smartcam:$secret@127.0.0.1:$pg/postgres
export SMARTCAM_TEST_S3=http://smartcam:$secret@127.0.0.1:$s3/clips
"$@"
