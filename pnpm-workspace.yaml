packages:
  - apps/*
  - packages/*

# Metro and Expo's autolinking expect one flat node_modules.
nodeLinker: hoisted

# The root's `prepare` builds the package for `npm install git+...`, and a checkout has no use for it.
ignoreScripts: true

# Each of these ships a prebuilt binary, so none needs its install script.
allowBuilds:
  '@parcel/watcher': false
  better-sqlite3: false
  esbuild: false
  unrs-resolver: false

minimumReleaseAgeExclude:
  - '@expo/image-utils@0.12.8'
  - '@expo/require-utils@58.0.7'
  - expo-asset@58.0.22
  - expo-constants@58.0.17
  - expo-font@58.0.13
