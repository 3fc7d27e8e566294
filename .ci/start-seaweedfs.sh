# Source this file from bash. It starts SeaweedFS (`weed` on PATH) on loopback and exports the
# TEST_S3_* variables that enable the S3 tests. Call stop_seaweedfs to stop it and delete its data.

export TEST_S3_ENDPOINT=http://127.0.0.1:18333
export TEST_S3_ACCESS_KEY_ID=mizalla-test
TEST_S3_SECRET_ACCESS_KEY=$(node --print 'crypto.randomUUID()')
export TEST_S3_SECRET_ACCESS_KEY

seaweedfs_directory=$(mktemp -d)
cat > "$seaweedfs_directory/s3.json" <<JSON
{"identities": [{"name": "test", "actions": ["Admin", "Read", "Write"], "credentials": [
  {"accessKey": "$TEST_S3_ACCESS_KEY_ID", "secretKey": "$TEST_S3_SECRET_ACCESS_KEY"}]}]}
JSON

weed server -dir="$seaweedfs_directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
  -master.telemetry=false -master.volumeSizeLimitMB=64 -volume.max=32 \
  -master.port=19333 -master.port.grpc=19334 \
  -volume.port=18080 -volume.port.grpc=18081 \
  -filer.port=18888 -filer.port.grpc=18889 \
  -s3 -s3.config="$seaweedfs_directory/s3.json" \
  -s3.port=18333 -s3.port.grpc=18334 -s3.port.iceberg=0 \
  > "$seaweedfs_directory/log" 2>&1 &
seaweedfs_pid=$!

stop_seaweedfs() {
  # Its data is deleted next, so there is no need to wait for a graceful shutdown.
  kill -KILL "$seaweedfs_pid" 2> /dev/null || true
  wait "$seaweedfs_pid" 2> /dev/null || true
  rm -rf "$seaweedfs_directory"
}

if ! curl --silent --output /dev/null --noproxy '*' \
  --retry 90 --retry-delay 1 --retry-connrefused "$TEST_S3_ENDPOINT"; then
  cat "$seaweedfs_directory/log" >&2
  stop_seaweedfs
  return 1
fi
