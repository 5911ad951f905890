/** Only a debug build needs these, to reach Metro. Product links open in the system browser. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** Extends app.json. The profiles in eas.json set `APP_VARIANT`. */
module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'release') return config;
  const blockedPermissions = [...config.android.blockedPermissions, ...NETWORK_PERMISSIONS];
  return { ...config, android: { ...config.android, blockedPermissions } };
};
