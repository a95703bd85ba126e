# Build from the root of a checkout: docker build -f deploy/Dockerfile -t portal .

FROM debian:bookworm-slim AS relay
RUN apt-get update && apt-get install -y --no-install-recommends coturn && rm -rf /var/lib/apt/lists/*
COPY deploy/turnserver.conf /etc/turnserver.conf
# A container has no syslog.
RUN sed -i 's/^syslog$/log-file=stdout/' /etc/turnserver.conf
# Through a file, since any user of the host can read a command line.
CMD umask 077 \
  && printf 'realm=%s\nstatic-auth-secret=%s\n' "$PORTAL_HOST" "$PORTAL_TURN_SECRET" \
    | cat /etc/turnserver.conf - > /run/turnserver.conf \
  && exec turnserver -c /run/turnserver.conf

FROM node:24-bookworm AS build
WORKDIR /opt/portal
COPY . .
RUN npm run build && npm ci --omit=dev --workspaces=false --no-audit --no-fund

FROM node:24-bookworm-slim AS portal
COPY --from=build /opt/portal/package.json /opt/portal/
COPY --from=build /opt/portal/node_modules /opt/portal/node_modules
COPY --from=build /opt/portal/dist /opt/portal/dist
RUN ln -s /opt/portal/dist/portal.js /usr/local/bin/portal \
  && install -d -o node -g node -m 700 /srv /srv/data /srv/key /srv/backups
USER node
# So that every command finds the data with no --data.
WORKDIR /srv
ENV NODE_ENV=production PORTAL_KEY_FILE=/srv/key/master.key PORTAL_BACKUP_DIR=/srv/backups
VOLUME ["/srv/data", "/srv/key", "/srv/backups"]
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["portal", "serve", "--host", "0.0.0.0"]
