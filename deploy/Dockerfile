FROM node:24-bookworm AS package
WORKDIR /source
COPY . .
RUN npm ci && npm pack --ignore-scripts && npm install --global --prefix /opt/smartcam ./smartcam-*.tgz

FROM node:24-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ffmpeg ca-certificates \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -m 700 /data
COPY --from=package /opt/smartcam /opt/smartcam
ENV PATH=/opt/smartcam/bin:$PATH SMARTCAM_DATA=/data
USER node
ENTRYPOINT ["smartcam"]
CMD ["serve", "--host", "0.0.0.0"]
