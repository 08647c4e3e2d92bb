export const shareStrings = {
    title: 'Save to library',
    titleLabel: 'Title',
    titlePlaceholder: 'Optional',
    titleHint: 'Leave it empty to use the paper’s own title.',
    pdf: 'PDF',
    link: 'Link',
    unnamedFile: 'Shared file',
    remove: 'Remove, {{name}}',
    offline: 'You’re offline. Save now, and it will be added when you reconnect.',
    signIn: 'Sign in to save what you shared.',
    nothingToSave:
        'You can share a PDF of up to {{limit}}, a web page, or text with a link or DOI.',
    discardTitle: 'Close without saving?',
    discard: 'Don’t save',
    keepEditing: 'Keep editing',
    errors: {
        shared_text_without_link: 'This text has no link, DOI or arXiv ID.',
        too_many_shared_items: 'You can share up to 50 items at a time.',
    },
} as const;
