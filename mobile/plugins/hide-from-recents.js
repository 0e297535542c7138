const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'super.onCreate(null)';
const HIDE = 'if (Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/** Keeps figures out of Android's list of recent apps, whose picture is taken before JavaScript can cover them. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error(`MainActivity has no "${ON_CREATE}" to add to.`);
    if (!contents.includes(HIDE)) mod.modResults.contents = contents.replace(ON_CREATE, `${ON_CREATE}\n    ${HIDE}`);
    return mod;
  });
