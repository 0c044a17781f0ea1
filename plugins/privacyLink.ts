import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withMainActivity,
} from 'expo/config-plugins';

import { PRIVACY_URL } from '../src/platform/privacyRequests';

const METHODS = `  override fun onNewIntent(intent: Intent) {
    turnRationaleIntoLink(intent)
    super.onNewIntent(intent)
  }

  private fun turnRationaleIntoLink(intent: Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = Intent.ACTION_VIEW
      intent.data = Uri.parse("${PRIVACY_URL}")
    }
  }`;

const INSERTIONS = [
  { tag: 'privacy-link-methods', anchor: /^class MainActivity/, offset: 1, newSrc: METHODS },
  {
    tag: 'privacy-link-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    turnRationaleIntoLink(intent)',
  },
];

/**
 * Health Connect asks for the privacy policy with an intent that has only an action, and React
 * Native shows JavaScript no intent but a link.
 */
const withPrivacyLink: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const imports = ['android.content.Intent', 'android.net.Uri'];
    mod.modResults.contents = INSERTIONS.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ src, comment: '//', ...insertion }).contents,
      AndroidConfig.CodeMod.addImports(mod.modResults.contents, imports, false),
    );
    return mod;
  });

export default withPrivacyLink;
