const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/** Keeps Documents, which holds the database and the photos, out of iCloud's device backup. */
module.exports = (config) =>
  withAppDelegate(config, (modConfig) => {
    // Throws when the anchor is absent, so a changed template cannot drop the exclusion silently.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'curiary-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
