/** Something the operator can fix. Its message is printed as one line, without a stack. */
export class StartupError extends Error {}

/** Another process has the embedded database open. */
export class FolderInUse extends StartupError {}
