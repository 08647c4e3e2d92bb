// The two-column layout of every sample paper.
#let paper = json(bytes(sys.inputs.paper))
#let accent = rgb("#1f3a5f")

#set document(title: paper.title, author: paper.authors, date: none)
#set page(
  width: 190mm,
  height: 250mm,
  margin: (x: 16mm, top: 22mm, bottom: 20mm),
  columns: 2,
  header: text(size: 8pt, fill: accent)[
    #paper.venue #paper.volume (#paper.year) #h(1fr) doi:#paper.doi
  ],
  footer: context text(size: 8pt)[
    Fictional sample paper: its authors, data and references are invented
    #h(1fr) #counter(page).display()
  ],
)
#set columns(gutter: 7mm)
#set text(size: 11pt)
#set par(justify: true, first-line-indent: 1.2em, leading: 0.7em, spacing: 0.7em)
#set heading(numbering: "1.1")
#show heading: set text(fill: accent)
#show heading: set block(above: 1.4em, below: 0.8em)
#show heading.where(level: 1): set text(size: 12.5pt)
#show heading.where(level: 2): set text(size: 11pt)
#show heading.where(body: [References]): set heading(numbering: none)
#set enum(numbering: "[1]", spacing: 0.8em)
#show enum: set text(size: 9pt)
#set table(
  align: (x, _) => if x == 0 { left } else { right },
  inset: (x: 7pt, y: 4pt),
  stroke: (_, y) => if y == 0 { (top: 0.7pt, bottom: 0.4pt) },
)
#set figure.caption(position: top)
#show figure: set text(size: 9pt)
#show figure: set par(justify: false)
#show figure: set block(spacing: 1.6em)
#show table: block.with(stroke: (bottom: 0.7pt))

#place(top, float: true, scope: "parent", clearance: 2em, {
  set par(first-line-indent: 0em, justify: false)
  block(above: 1em, below: 1.4em, text(size: 20pt, weight: "bold", fill: accent, paper.title))
  block(below: 0.9em, text(size: 12pt, paper.authors.join(", ", last: " and ")))
  block(below: 1.6em, text(size: 9pt, style: "italic", paper.affiliation))
  heading(numbering: none)[Abstract]
  par(justify: true, paper.abstract)
})

#include "papers/" + paper.name + ".typ"
