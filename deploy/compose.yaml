services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    # The certificate and the talk port need the machine's own addresses.
    network_mode: host
    init: true
    restart: unless-stopped
    # Compose expands $ in this file, except inside single quotes.
    env_file:
      - path: server.env
        required: false
    volumes:
      - data:/data

volumes:
  data:
