const PORT = Number(process.env.E2E_PORT ?? 4781);

export const PRODUCTION_URL = `http://127.0.0.1:${PORT}`;
export const DEVELOPMENT_URL = `http://127.0.0.1:${PORT + 1}`;

/** Equal to UTC in January, so the instants of the backup builders read as local times. */
export const TIME_ZONE = "Europe/Dublin";
