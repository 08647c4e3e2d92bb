"""The features whose weighted sum scores a sentence."""

import re
from itertools import pairwise

import numpy as np

from pincite.pdf.types import ChunkKind
from pincite.retrieval.candidates import Candidates, FloatArray, compute_idf, saturate_counts
from pincite.retrieval.postings import OCCURRENCE_TYPE
from pincite.retrieval.sentence_table import SentenceTable, analyze_text, count_matches
from pincite.retrieval.terms import extract_terms

Features = dict[str, FloatArray]

def R(p): return re.compile(p, re.I)
NUMBER = r"(?<![\[\w,-])\d[\d,.]*(?![\w\]])|\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve|half|hundred|thousand|million)\b"
CUES = {
 "number": (R(r"\bhow (?:many|much|long|large|big|often|old|fast|high|far)|\b(?:percent\w*|proportion|size|number of|rate|score|ratio|age|duration|period|amount|fraction|prevalence|length)\b"), R(NUMBER)),
 "percent": (R(r"\b(?:percent\w*|proportion|rate|fraction|prevalence|how much)\b"), R(r"%|percent")),
 "date": (R(r"^when\b|\b(?:what|which) (?:year|date|month)"), re.compile(r"\b(?:19|20)\d\d\b(?!\)|-n)|January|February|March|April|June|July|August|September|October|November|December")),
 "reason": (R(r"^why\b|\breason"), R(r"\b(?:because|due to|since|as a result|therefore|thus|reason|owing|in order to)\b")),
 "list": (R(r"^(?:what|which)\b.*\b(?:are|were)\b|^(?:what|which) (?:\w+ )?\w+[^s]s\b"), R(r"(?:,[^,]{1,40}){2}\b(?:and|or)\b|:|\b(?:including|such as|namely|following)\b")),
 "count_word": (R(r"^(?:what|which)\b.*\b(?:are|were)\b|^(?:what|which) (?:\w+ )?\w+[^s]s\b"), R(r"\b(?:two|three|four|five|six|several|following)\b")),
 "named": (R(r"\b(?:datasets?|baselines?|corpus|corpora|models?|methods?|systems?|data|approaches|architectures?|embeddings?|benchmarks?)\b"), re.compile(r"\[\d|et al|\(\w[^()]*(?:19|20)\d\d")),
 "capital": (R(r"^(?:what|which|where|who)\b"), re.compile(r"[a-z,] [A-Z]\w")),
 "own": (R(r"\b(?:they|their|authors?|paper|study|work|used?|proposed|this)\b"), R(r"\b(?:we|our)\b")),
 "own_any": (R(r""), R(r"\b(?:we|our)\b")),
 "we_use": (R(r""), R(r"\bwe (?:\w+ )?(?:use|employ|adopt|utili[sz]e|compare|evaluat|consider|collect|cho+se|select|experiment|train|appl)")),
 "result": (R(r"\b(?:results?|perform\w*|better|best|improve\w*|outperform\w*|achieve\w*|accuracy|score)\b"), R(r"\d\.\d|\d ?%")),
 "table_ref": (R(r""), R(r"\b(?:table|figure|fig\.?|section) \w")),
 "anaphor": (R(r""), R(r"^(?:this|these|it|they|however|thus|therefore|also|in addition|moreover|furthermore)\b")),
 "hedge": (R(r""), R(r"\b(?:future|will|would|could|may|might)\b")),
 "question": (R(r""), R(r"\?$")),
 "define": (R(r"^what (?:is|are) (?:an? |the )?\S+(?: \S+){0,2}$|\bdefin|\bmean\b"), R(r"\b(?:is|are) (?:an?|the|defined|called)\b|\brefers? to\b|, an? ")),
}
RELATED = R(r"related (?:work|research|stud)|previous work|prior work|literature review")
def has_heading(p, pat): return any(pat.search(h) for h in p.headings)

def compute_features(candidates: Candidates, table: SentenceTable) -> Features:
    query, st = candidates.query, candidates.statistics
    alts = [[t] for t in query.terms]
    counts = count_matches(table.term_lists, alts)
    has = np.minimum(counts, 1)
    occ = [[np.frombuffer(st.occurrences[s.source.key].get(t, b""), OCCURRENCE_TYPE) for t in query.terms] for s in candidates.sources]
    multi = len(st.source_keys) > 1
    lidf = np.array([compute_idf(np.array([len(set(o.tolist())) for o in os], float), s.statistics.paragraph_count) for os, s in zip(occ, candidates.sources)])
    gidf = st.idf
    present = st.source_term_counts.any(axis=0)
    gw = gidf * np.where(present, 1, 0.3); gw = gw / gw.sum()
    total = gidf @ present
    lw = lidf[table.source_numbers] * np.where(present, 1, 0.3); lw = lw / lw.sum(1, keepdims=True)
    def share(m): return m @ gw
    lengths = np.array([len(s.terms) for s in table.sentences], float)
    f = {}
    f["coverage"] = share(has)
    f["coverage_sq"] = share(has) ** 2
    f["coverage_abs"] = has @ gidf / 10
    f["coverage_flat"] = has.mean(1)
    f["coverage_local"] = (has * lw).sum(1)
    f["bm25"] = share(saturate_counts(counts, (0.9 * (0.5 + 0.5 * lengths / 14))[:, None]))
    prev, nxt = table.shift_rows(has, -1), table.shift_rows(has, 1)
    prev2, nxt2 = table.shift_rows(has, -2), table.shift_rows(has, 2)
    f["prev"] = share(prev); f["next"] = share(nxt)
    f["prev_gain"] = share(prev * (1 - has)); f["next_gain"] = share(nxt * (1 - has))
    f["window"] = share(np.minimum(1, has + prev + nxt + prev2 + nxt2))
    pc = table.sum_by_paragraph(counts)
    plen = table.sum_by_paragraph(lengths)
    f["paragraph"] = share(np.minimum(pc, 1))
    f["paragraph_bm25"] = share(saturate_counts(pc, (1.2 * (0.3 + 0.7 * plen / 70))[:, None]))
    f["paragraph_length"] = np.log1p(plen)
    vocab = set().union(*table.term_lists)
    for n in (4, 5):
        pre = [[v for v in vocab if v[:n] == t[:n]] for t in query.terms]
        f[f"prefix{n}"] = share(np.minimum(count_matches(table.term_lists, pre), 1) * (1 - has))
    def tri(w): return {w[i:i+3] for i in range(len(w)-2)}
    sub = [[v for v in vocab if len(v) > 3 and len(t) > 3 and (t in v or v in t)] for t in query.terms]
    f["substring"] = share(np.minimum(count_matches(table.term_lists, sub), 1) * (1 - has))
    rel = np.minimum(count_matches(table.term_lists, query.related_terms), 1)
    f["related"] = share(rel * (1 - has)); f["related_any"] = share(rel)
    f["related_par"] = share(saturate_counts(table.sum_by_paragraph(rel), 2))
    q = analyze_text(query.text)
    qb = set(pairwise(q.terms)); qsb = set(pairwise(q.stems)); qt = set(zip(q.stems, q.stems[1:], q.stems[2:]))
    f["bigram"] = np.array([len(qb.intersection(pairwise(s.terms))) for s in table.sentences]) / max(1, len(qb))
    f["word_bigram"] = np.array([len(qsb.intersection(pairwise(s.stems))) for s in table.sentences]) / max(1, len(qsb))
    f["trigram"] = np.array([len(qt.intersection(zip(s.stems, s.stems[1:], s.stems[2:]))) for s in table.sentences]) / max(1, len(qt))
    qs = set(q.stems) - set(q.terms)
    f["stop_share"] = np.array([len(qs.intersection(s.stems)) for s in table.sentences]) / max(1, len(q.stems))
    qset = set(query.terms)
    f["early"] = share(np.minimum(count_matches([s.terms[:4] for s in table.sentences], alts), 1))
    f["first_term"] = has[:, 0]; f["last_term"] = has[:, -1]
    f["first_term_related"] = rel[:, 0]
    hterms = [extract_terms(" ".join(p.headings[-1:])) for p in table.paragraphs]
    oterms = [extract_terms(" ".join(p.headings[:-1])) for p in table.paragraphs]
    hh = np.minimum(count_matches(hterms, alts), 1)[table.paragraph_numbers]
    oh = np.minimum(count_matches(oterms, alts), 1)[table.paragraph_numbers]
    hr = np.minimum(count_matches([a + b for a, b in zip(hterms, oterms)], query.related_terms), 1)[table.paragraph_numbers]
    f["heading"] = share(hh); f["heading_any"] = hh.max(1); f["outer_heading"] = share(oh * (1 - hh)); f["heading_related"] = share(hr * (1 - hh))
    f["heading_gain"] = share(np.maximum(hh, oh) * (1 - has))
    f["heading_precision"] = hh.sum(1) / np.array([max(1, len(h)) for h in hterms])[table.paragraph_numbers]
    start = table.map_paragraphs(lambda p: p.is_section_start)
    decay = 1 / (1 + table.positions)
    f["section_start"] = start * decay; f["section_par"] = start; f["paragraph_start"] = decay
    f["heading_start"] = start * decay * hh.max(1)
    pidx = table.map_paragraphs(lambda p: p.index)
    first = np.array([[next((i for i in o.tolist() if i >= s.statistics.body_start_index), 1e9) for o in os] for os, s in zip(occ, candidates.sources)])[table.source_numbers]
    cum = np.cumsum(has, 0); before = cum - has - (cum - has)[np.arange(len(table)) - table.positions]
    f["first_use"] = share(has * (pidx[:, None] <= first) * (before == 0))
    f["first_in_par"] = share(has * (before == 0))
    pcount = np.array([s.statistics.paragraph_count for s in candidates.sources])[table.source_numbers]
    f["position"] = pidx / pcount
    f["related_work"] = table.map_paragraphs(lambda p: has_heading(p, RELATED))
    for name, pat in dict(conclusion=r"conclu|future", intro=r"^intro|^background", discussion=r"discussion", experiment=r"experiment|evaluation|result", ack=r"acknowledg|funding|competing|conflict").items():
        pat = R(pat); f["h_" + name] = table.map_paragraphs(lambda p: has_heading(p, pat))
    for k in (ChunkKind.CAPTION, ChunkKind.TABLE, ChunkKind.FRONT_MATTER):
        f["kind_" + k.value] = table.map_paragraphs(lambda p: p.kind == k)
    f["length"] = np.log1p(np.minimum(lengths, 40)); f["short"] = (lengths < 4) * 1.0
    for name, (qp, sp) in CUES.items():
        f["cue_" + name] = np.array([bool(sp.search(s.text)) for s in table.sentences], float) if qp.search(query.text.strip(" ?")) else np.zeros(len(table))
    # terms that the paper uses for the first time
    seen = set(); nov = []; last = -1
    for r, s in enumerate(table.sentences):
        if table.source_numbers[r] != last: seen = set(); last = table.source_numbers[r]
        new = set(s.terms) - seen; nov.append(len(new))
        if table.get_paragraph(r).kind == ChunkKind.BODY: seen |= new
    f["novel"] = np.log1p(nov) * (not multi)
    rows = {k: i for i, k in enumerate(st.source_keys)}
    srow = np.array([rows[s.source.key] for s in candidates.sources])[table.source_numbers]
    th = np.minimum(count_matches([extract_terms(s.source.title) for s in candidates.sources], alts), 1)[table.source_numbers]
    f["title_coverage"] = share(np.maximum(th, has))
    f["title_coverage_multi"] = share(np.maximum(th, has)) * multi
    f["coverage_multi"] = share(has) * multi
    f["title"] = share(th)
    f["source_score"] = st.source_scores[srow] / max(1e-9, st.source_scores.max())
    f["source_abs"] = st.source_scores[srow] / 10
    f["source_coverage"] = share(np.minimum(st.source_term_counts[srow], 1))
    f["source_tf"] = share(saturate_counts(st.source_term_counts[srow], 5))
    f["source_len"] = np.log(pcount)
    return f
