const androidFile = process.env.FIREBASE_ANDROID_FILE;
const iosFile = process.env.FIREBASE_IOS_FILE;

if (Boolean(androidFile) !== Boolean(iosFile)) {
  throw new Error('Set both FIREBASE_ANDROID_FILE and FIREBASE_IOS_FILE, or neither');
}

/** A build includes Firebase only when its two configuration files are named. */
module.exports = { hasFirebase: Boolean(androidFile), androidFile, iosFile };
