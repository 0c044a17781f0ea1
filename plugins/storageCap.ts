import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

// AsyncStorage stops at 6 MB on Android, which years of heart samples outgrow.
const STORAGE_CAP_MB = 200;

const withStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MB),
    );
    return mod;
  });

export default withStorageCap;
