const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The flag applies to every file in the directory, which is where expo-sqlite keeps databases.
const EXCLUDE_DIRECTORY_SWIFT = `
    var databaseDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(backupExclusion)
`;

/** A config plugin that keeps the databases out of iOS backups. No Expo module offers the flag. */
module.exports = function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUDE_DIRECTORY_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'database-backup-exclusion',
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
};
