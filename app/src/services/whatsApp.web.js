/** A browser cannot tell whether an app took a link, so the preview is a phone without WhatsApp. */
export const openWhatsApp = async () => false;
