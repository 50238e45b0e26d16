const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DATABASE_DIRECTORY = `
    // Keeps the database and its snapshots out of iCloud and computer backups.
    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }`;

/**
 * Sets isExcludedFromBackup on Documents/SQLite at every launch, before JavaScript runs.
 * mergeContents throws when the anchor is missing, so a changed template fails the build.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DATABASE_DIRECTORY,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
