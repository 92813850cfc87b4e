const writeAndroidFile = require('./writeAndroidFile');

const REMOVED_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${REMOVED_PERMISSIONS.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`).join('\n')}
</manifest>
`;

/** Removes network access from release builds. `blockedPermissions` would also cut debug builds off from Metro. */
module.exports = (config) => writeAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
