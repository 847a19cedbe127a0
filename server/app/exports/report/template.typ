// Layout of the PDF site report. All text arrives as JSON strings, which Typst never parses as
// markup. The data's shape is `SiteReport` in schemas.py.
#let report = json("report.json")

#let primary = rgb("#2368bd")
#let slate = rgb("#2c3e50")
#let secondary = rgb("#5d6d7e")
#let muted-surface = rgb("#f0f4f7")
#let divider = 0.6pt + rgb("#e3e7ed")
#let tones = (
  submitted: (text: rgb("#1b5aa8"), fill: rgb("#e3f2fd")),
  synced: (text: rgb("#17703d"), fill: rgb("#e8f6ef")),
  rejected: (text: rgb("#b3261e"), fill: rgb("#ffeded")),
  warning: (text: rgb("#8a5300"), fill: rgb("#fff3e0")),
)

#set document(title: report.siteLabel + " – site report", author: report.authorName)
#set text(font: "Inter", size: 9.5pt, fill: slate, lang: "en", region: "au")
// Inter's contextual alternates would turn typed text such as "3x4" or "->" into other symbols.
#set text(features: (calt: 0))
#set par(leading: 0.6em, spacing: 0.7em)
#set page(
  paper: "a4",
  margin: (x: 18mm, top: 20mm, bottom: 22mm),
  header: context if counter(page).get().first() > 1 {
    text(size: 7.5pt, fill: secondary, report.siteLabel)
  },
  footer: context {
    set text(size: 7.5pt, fill: secondary)
    grid(
      columns: (1fr, auto),
      stroke: (top: divider),
      inset: (top: 7pt),
      report.footer,
      counter(page).display((page, total) => [Page #page of #total], both: true),
    )
  },
)
#show heading: set block(above: 20pt, below: 6pt)
#show heading: set text(size: 12pt, weight: 600, fill: primary)
// Typst gives a tab no width.
#show "\t": " "
// A word wider than its column, such as a pasted link, would otherwise run off the page.
#show regex("\S{28,}"): word => word.text.clusters().map(box).join()

#let render-note(body) = text(size: 8pt, fill: secondary, body)

#let render-chip(body, tone) = box(
  fill: tone.fill,
  radius: 3pt,
  inset: (x: 6pt, y: 4pt),
  text(size: 8pt, weight: 600, fill: tone.text, body),
)

#let render-rows(rows) = table(
  columns: (38%, 62%),
  stroke: (x: none, y: divider),
  inset: (left: 0pt, right: 10pt, y: 6.5pt),
  ..for row in rows {
    let value = if row.value == none {
      text(fill: secondary, style: "italic")[Not answered]
    } else {
      text(weight: 500, row.value)
    }
    (text(fill: secondary, row.label), value)
  },
)

#let render-photo(photo) = block(above: 10pt, below: 12pt, breakable: false, grid(
  columns: (101mm, 1fr),
  column-gutter: 6mm,
  block(width: 100%, height: 75.75mm, radius: 5pt, clip: true, fill: muted-surface, {
    if photo.imagePath == none {
      align(center + horizon, text(fill: secondary, photo.placeholder))
    } else {
      image(photo.imagePath, width: 100%, height: 100%, fit: "contain", alt: photo.title)
    }
  }),
  pad(top: 3pt, {
    par(text(weight: 600, photo.title))
    if photo.caption != none { par(photo.caption.split().join(" ")) }
    v(4pt)
    for detail in photo.details { par(render-note(detail)) }
    if photo.warning != none { render-chip(photo.warning, tones.warning) }
  }),
))

#block(width: 100%, fill: slate, radius: 7pt, inset: 16pt, below: 14pt, {
  set text(fill: white)
  grid(
    columns: (1fr, auto),
    column-gutter: 16pt,
    align: horizon,
    stack(
      spacing: 10pt,
      text(size: 8pt, weight: 600, tracking: 1pt, fill: rgb("#ffc266"))[SITE REPORT],
      text(size: 21pt, weight: 700, report.siteLabel),
      text(size: 10.5pt, report.formName + " · " + report.projectName),
    ),
    align(center, stack(
      spacing: 3pt,
      image("app-mark.svg", width: 14mm),
      text(weight: 700)[Banksia],
    )),
  )
})

#let status-tone = tones.at(report.status)
#block(width: 100%, fill: muted-surface, radius: 7pt, inset: (x: 16pt, y: 14pt), grid(
  columns: (1.15fr, 1fr, 1fr),
  column-gutter: 12pt,
  row-gutter: 13pt,
  ..report.facts.map(fact => stack(
    spacing: 6pt,
    render-note(fact.label),
    text(weight: 600, fact.value),
  )),
  stack(
    spacing: 6pt,
    render-note[Status],
    text(weight: 600, fill: status-tone.text, report.statusLabel),
  ),
))

#for notice in report.notices {
  block(
    width: 100%,
    above: 10pt,
    fill: status-tone.fill,
    radius: 7pt,
    inset: (x: 16pt, y: 11pt),
    text(weight: 500, fill: status-tone.text, notice),
  )
}

#for step in report.steps {
  heading(step.title)
  render-rows(step.rows)
}

#if report.photos.len() > 0 {
  heading[Photo evidence]
  for photo in report.photos { render-photo(photo) }
}

#heading[History]
#render-rows(report.history)
