# Untried: no Docker engine has built or run this.
services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    # The certificate and the talk port need the machine's own addresses.
    network_mode: host
    init: true
    restart: unless-stopped
    env_file:
      - path: server.env
        required: false
    volumes:
      - data:/data

volumes:
  data:
