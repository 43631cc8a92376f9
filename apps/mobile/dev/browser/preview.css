/* Native headers inset their actions. The browser's header does not. */
[data-testid='header-actions'] {
  margin-right: 16px !important;
}
