const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const CLEAR_LAUNCH_LINK_KOTLIN = [
  "    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0",
  "    if (isFromRecents || savedInstanceState != null) intent.setData(null)",
].join("\n");

/** Android recreates an activity with the intent that first launched it, which would reopen a used invite or sign-in link. */
module.exports = function withoutLaunchLinkReplay(appConfig) {
  return withMainActivity(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: CLEAR_LAUNCH_LINK_KOTLIN,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: "without-launch-link-replay",
      comment: "    //",
    }).contents;
    return config;
  });
};
