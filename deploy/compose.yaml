# Ograda on one server. Copy .env.example to .env, fill it in, then:
#
#   docker compose up --detach --build
name: ograda

x-service: &service
  restart: unless-stopped
  logging: { driver: local }

x-storage: &storage
  DATABASE_URL: postgres://ograda@postgres/ograda
  PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
  FILES_DIR: /app/files

x-on-storage: &on-storage
  depends_on:
    postgres: { condition: service_healthy }

x-server: &server
  <<: [*service, *on-storage]
  build: { context: .., dockerfile: deploy/Dockerfile, target: server }
  env_file: .env
  environment:
    <<: *storage
    TRUSTED_PROXIES: &caddy-address 172.30.96.2
  volumes: [files:/app/files]
  init: true
  stop_grace_period: 30s
  cap_drop: [ALL]
  read_only: true
  # Uploads wait here until they are checked, and so outlive no crash.
  tmpfs: [/tmp]

# These use the database's own image, so that pg_dump is always of its version.
x-script: &script
  <<: *on-storage
  # Debian's release is named too, since another may sort text differently from the indexes.
  image: &postgres postgres:17-trixie
  profiles: [scripts]
  environment: *storage
  working_dir: /deploy
  volumes: [files:/app/files, ./:/deploy]

services:
  postgres:
    <<: *service
    image: *postgres
    # An error's details quote the row, with its names and addresses.
    command: [postgres, -c, log_error_verbosity=terse]
    environment:
      POSTGRES_USER: ograda
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    shm_size: 256mb
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=ograda]
      interval: 5s
      retries: 12

  api: *server

  worker:
    <<: *server
    command: [node, packages/api/src/worker.js]

  caddy:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      target: web
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in .env}
      SENTRY_ORIGIN: ${SENTRY_ORIGIN:-}
      APPLE_TEAM_ID: ${APPLE_TEAM_ID:-}
      APPLE_BUNDLE_ID: ${APPLE_BUNDLE_ID:-ro.ograda.app}
      PLAY_PACKAGE_NAME: ${PLAY_PACKAGE_NAME:-ro.ograda.app}
      ANDROID_CERT_SHA256: ${ANDROID_CERT_SHA256:-}
    # IPv4 alone: Docker would relay all IPv6 visitors from one address, to share one IP's limits.
    ports: ['0.0.0.0:80:80', '0.0.0.0:443:443', '0.0.0.0:443:443/udp']
    networks:
      default: { ipv4_address: *caddy-address }
    volumes: [certificates:/data]

  backup:
    <<: *script
    entrypoint: [bash, backup.sh, backups]

  restore:
    <<: *script
    entrypoint: [bash, restore.sh]
    environment:
      <<: *storage
      # The server image's user.
      FILES_OWNER: '1000:1000'

networks:
  default:
    ipam:
      # Caddy's address lies outside the range that the other containers draw from.
      config: [{ subnet: 172.30.96.0/24, ip_range: 172.30.96.128/25 }]

volumes:
  certificates:
  database:
  files:
