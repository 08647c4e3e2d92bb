"""The Pincite API and its workers."""

import warnings

# Importing trafilatura triggers this for its own downloader, which Pincite does not use.
warnings.filterwarnings("ignore", message="SOCKS support in urllib3")
