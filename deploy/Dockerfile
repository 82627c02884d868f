# Two images, built from the repository's root: `server` (the API and the worker) and `web`.

FROM node:22-slim AS manifests
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
COPY packages/api/package.json packages/api/
COPY packages/mobile/package.json packages/mobile/
COPY packages/shared/package.json packages/shared/

FROM manifests AS server
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 FILES_DIR=/app/files
RUN npm ci --omit=dev --workspace @ograda/api --workspace @ograda/shared
RUN install -d -o 1000 -g 1000 -m 700 files
# COPY keeps the clone's modes, which may let only the owner read.
COPY --chown=node packages/shared packages/shared
COPY --chown=node packages/api packages/api
USER node
CMD ["node", "packages/api/src/index.js"]

FROM manifests AS web-build
ARG EXPO_PUBLIC_SENTRY_DSN
ENV EXPO_OFFLINE=1 SENTRY_DISABLE_AUTO_UPLOAD=true
RUN npm ci --workspace @ograda/mobile --workspace @ograda/shared
COPY packages/shared packages/shared
COPY packages/mobile packages/mobile
RUN npm exec --workspace @ograda/mobile -- expo export --platform web

FROM caddy:2 AS web
COPY deploy/Caddyfile /etc/caddy/Caddyfile
COPY --from=web-build /app/packages/mobile/dist /srv/web
# Caddy would take a slash at the end of PUBLIC_URL for a path, and serve that path alone.
CMD ["sh", "-c", "PUBLIC_URL=${PUBLIC_URL%/} exec caddy run --config /etc/caddy/Caddyfile"]
