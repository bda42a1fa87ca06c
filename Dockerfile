FROM node:24-bookworm-slim
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY apps/server/package.json apps/server/
COPY packages/contracts/package.json packages/contracts/
RUN npm ci --workspace apps/server --omit dev --ignore-scripts && npm cache clean --force

COPY apps/server/src apps/server/src
COPY packages/contracts/src packages/contracts/src

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MODEL_DIRECTORY=/models
RUN install --directory --owner node /models
VOLUME /models
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health/live`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "apps/server/src/main.ts"]
