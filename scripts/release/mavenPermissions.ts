const INTERNET = "android.permission.INTERNET";
const NETWORK_STATE = "android.permission.ACCESS_NETWORK_STATE";
const WAKE_LOCK = "android.permission.WAKE_LOCK";

/**
 * The permissions that each Maven group adds to the merged manifest, its own dependencies included.
 * CI downloads no Maven artifact, so a new group needs an entry from its public source or docs.
 */
export const PERMISSIONS_BY_MAVEN_GROUP: Partial<Record<string, string[]>> = {
  "androidx.core": ["app.truepeg.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION"],
  "androidx.media3": [NETWORK_STATE, WAKE_LOCK],
  "com.android.billingclient": ["com.android.vending.BILLING", INTERNET, NETWORK_STATE],
  "com.android.installreferrer": [
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ],
  "com.google.firebase": [
    "android.permission.POST_NOTIFICATIONS",
    "com.google.android.c2dm.permission.RECEIVE",
    INTERNET,
    NETWORK_STATE,
    WAKE_LOCK,
  ],
  "me.leolin": [
    "android.permission.READ_APP_BADGE",
    "com.anddoes.launcher.permission.UPDATE_COUNT",
    "com.htc.launcher.permission.READ_SETTINGS",
    "com.htc.launcher.permission.UPDATE_SHORTCUT",
    "com.huawei.android.launcher.permission.CHANGE_BADGE",
    "com.huawei.android.launcher.permission.READ_SETTINGS",
    "com.huawei.android.launcher.permission.WRITE_SETTINGS",
    "com.majeur.launcher.permission.UPDATE_BADGE",
    "com.oppo.launcher.permission.READ_SETTINGS",
    "com.oppo.launcher.permission.WRITE_SETTINGS",
    "com.sec.android.provider.badge.permission.READ",
    "com.sec.android.provider.badge.permission.WRITE",
    "com.sonyericsson.home.permission.BROADCAST_BADGE",
    "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
    "me.everything.badger.permission.BADGE_COUNT_READ",
    "me.everything.badger.permission.BADGE_COUNT_WRITE",
  ],
};

export const MAVEN_GROUPS_WITHOUT_PERMISSIONS = new Set([
  "androidx.annotation",
  "androidx.appcompat",
  "androidx.camera",
  "androidx.compose.foundation",
  "androidx.coordinatorlayout",
  "androidx.documentfile",
  "androidx.exifinterface",
  "androidx.fragment",
  "androidx.lifecycle",
  "androidx.media",
  "androidx.room",
  "androidx.swiperefreshlayout",
  "androidx.tracing",
  "androidx.transition",
  "com.facebook.fbjni",
  "com.facebook.fresco",
  "com.facebook.react",
  "com.google.android.material",
  "com.google.code.gson",
  "com.google.oboe",
  "com.squareup.okhttp3",
  "com.squareup.okio",
  "com.squareup.zstd",
  "commons-codec",
  "commons-io",
  "io.github.lukmccall.pika",
  "org.brotli",
  "org.jetbrains.kotlin",
  "org.jetbrains.kotlinx",
]);
