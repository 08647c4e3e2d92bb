= Introduction
Study guides often recommend a short "power nap" after learning. The advice rests on small experiments in which naps of 10 to 20 minutes improved recall on the same day [1]. A larger trial found a benefit after one week, but its naps lasted an hour [2].

Small samples and flexible analyses can inflate effects. We therefore repeated the short-nap experiment in a large sample, and registered our hypotheses and analysis before collecting any data.

= Methods
Six laboratories in four countries tested 318 adults aged 18 to 40 years. Participants learned 60 word pairs and were randomly assigned to a 20-minute nap or to quiet rest. Every laboratory followed the same written protocol and recorded sleep with polysomnography.

The primary outcome was cued recall after one week. Secondary outcomes were recall after 30 minutes and sleepiness. We pooled the sites with a random-effects model and used an equivalence test with bounds of 0.30 standard deviations.

= Results
The short nap did not improve recall after one week (d = 0.05; 95% confidence interval −0.17 to 0.27). The equivalence test was significant, which rules out all but a small benefit. The result was consistent across the six laboratories.

#figure(
  table(
    columns: 4,
    [Outcome], [Nap], [Rest], [d],
    [Recall, 30 minutes], [74%], [72%], [0.14],
    [Recall, one week], [49%], [48%], [0.05],
    [Sleepiness (1 to 9)], [3.1], [4.4], [0.71],
  ),
  caption: [Group means and standardized differences.],
)

The nap clearly reduced sleepiness (Table 1). Nappers slept for 13 minutes on average, and only 9% of them reached slow-wave sleep. In an exploratory analysis, these few participants retained more word pairs than the other nappers.

= Discussion
We found no evidence that a 20-minute nap has a lasting effect on declarative memory. This result does not contradict the benefit of longer naps, which contain far more slow-wave sleep [2]. It suggests that the length of a nap matters, and that earlier reports on short naps overestimated the effect [3].

= Limitations
A limitation of our design is that quiet rest may itself support consolidation, which would reduce the difference between the groups. Participants slept in an unfamiliar room, and 12% of them did not fall asleep. The analysis of slow-wave sleep was not preregistered and involved only 14 people.

= Conclusion
A 20-minute nap makes people more alert but does not improve their memory a week later.

= References
+ Delacroix P, Mbeki N. Same-day benefits of a midday nap. _Journal of Sleep and Cognition_ 2019; 7: 12–21.
+ Okafor A, Lindqvist H, Tanaka M. A 60-minute nap improves recall of word pairs one week later. _Journal of Sleep and Cognition_ 2024; 12: 1–3.
+ Grieve T, Anand P. Publication bias in sleep research. _Replications in Psychology_ 2023; 4: 88–104.
