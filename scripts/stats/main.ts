// Prints each batch of statistics that the app sends. Usage: npm run stats -- [PORT]
import { startStatsStandIn } from './standIn';

const DEFAULT_PORT = 8787;

startStatsStandIn(Number(process.argv[2] ?? DEFAULT_PORT), console.log).then(
  ({ url }) => console.error(`Listening. Start the app with EXPO_PUBLIC_STATS_URL=${url}`),
  (error: Error) => {
    console.error(`The stand-in could not start: ${error.message}`);
    process.exitCode = 1;
  }
);
