import { i18n } from "./i18n";

// Browsers bring the whole of Intl. They need only be told the page's language, for screen readers.
i18n.on("languageChanged", (language) => (document.documentElement.lang = language));
