"""Six invented papers on sleep and memory. Their authors, journals and results are fictional."""

from dev.sample_papers.catalog import SAMPLE_PAPERS, SamplePaper, build_sample_pdf

__all__ = ["SAMPLE_PAPERS", "SamplePaper", "build_sample_pdf"]
