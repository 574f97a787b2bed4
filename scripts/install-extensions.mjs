// Copies the Screen Time extensions out of their package, once it is patched. The package would do
// this itself, but would also overwrite our target configs, which set the deployment target.
import { cpSync, readdirSync } from 'node:fs';

const PACKAGE = 'node_modules/react-native-device-activity';

for (const name of readdirSync(`${PACKAGE}/targets`)) {
  cpSync(`${PACKAGE}/targets/${name}`, `targets/${name}`, {
    recursive: true,
    filter: (source) => !source.endsWith('expo-target.config.js'),
  });
  cpSync(`${PACKAGE}/ios/Shared.swift`, `targets/${name}/Shared.swift`);
  // App Review reads a manifest in each bundle, and every extension uses the app group.
  cpSync('targets/PrivacyInfo.xcprivacy', `targets/${name}/PrivacyInfo.xcprivacy`);
}
