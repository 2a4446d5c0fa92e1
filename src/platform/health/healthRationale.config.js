const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// react-native-health-connect routes both actions to MainActivity, which ignores them.
function buildMethods(privacyUrl) {
  return `
  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    showPrivacyNoticeIfRequested(intent)
  }

  private fun showPrivacyNoticeIfRequested(request: android.content.Intent?) {
    val rationaleActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE"
    )
    if (request?.action.orEmpty() !in rationaleActions) return
    val privacyUri = android.net.Uri.parse(${JSON.stringify(privacyUrl)})
    startActivity(android.content.Intent(android.content.Intent.ACTION_VIEW, privacyUri))
  }
`;
}

function insertAfter(contents, anchor, tag, newSrc) {
  const options = { src: contents, newSrc, anchor, offset: 1, tag, comment: '//' };
  return CodeGenerator.mergeContents(options).contents;
}

/** A config plugin that opens `privacyUrl` when Health Connect asks for the app's rationale. */
module.exports = function withHealthRationale(config, { privacyUrl }) {
  return withMainActivity(config, (activityConfig) => {
    const contentsWithMethods = insertAfter(
      activityConfig.modResults.contents,
      /class MainActivity/,
      'health-rationale-methods',
      buildMethods(privacyUrl),
    );
    activityConfig.modResults.contents = insertAfter(
      contentsWithMethods,
      /super\.onCreate\(/,
      'health-rationale-launch',
      '    if (savedInstanceState == null) showPrivacyNoticeIfRequested(intent)',
    );
    return activityConfig;
  });
};
