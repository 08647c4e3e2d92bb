= Introduction
Slow-wave sleep, the deepest stage of non-REM sleep, shrinks by more than half between early adulthood and old age [1]. Episodic memory declines over the same decades. Because slow waves support memory consolidation in young adults, their loss could contribute to forgetting in later life [2].

Most studies have compared young and old people on a single night. Such comparisons cannot show whether sleep and memory change together within a person. We measured both repeatedly in a community cohort.

= Methods
This prospective cohort study followed 412 adults aged 65 to 84 years for six years. Participants were drawn from general practice registers and had no dementia at enrolment.

Sleep was measured with home polysomnography at baseline and after three and six years. Memory was assessed every year with the delayed recall of a 15-word list. We used alternate lists to limit practice effects.

We divided the cohort into thirds by the yearly loss of slow-wave sleep. Mixed-effects models estimated the rate of memory decline, with adjustment for age, sex, education, depression and sleep apnea.

= Results
Slow-wave sleep decreased by 2.1 minutes per year on average. Participants who lost the most slow-wave sleep declined twice as fast in delayed recall as those who lost the least (0.34 versus 0.17 words per year; p < 0.001).

#figure(
  table(
    columns: 3,
    [Loss of deep sleep], [Decline], [Impaired],
    [Lowest third], [0.17], [8%],
    [Middle third], [0.24], [12%],
    [Highest third], [0.34], [19%],
  ),
  caption: [Memory decline in words per year, and mild cognitive impairment by year six.],
)

Mild cognitive impairment developed in 54 participants. The risk was higher in the third with the greatest loss of slow-wave sleep (hazard ratio 2.3; 95% confidence interval 1.2 to 4.4). Total sleep time and self-reported sleep quality did not predict memory decline.

= Discussion
Deep sleep and memory deteriorated together within individuals. Changes in sleep during the first three years predicted memory in the last three, while the reverse was not true. This order is consistent with a causal role of sleep, although early disease of the prefrontal cortex could reduce both slow waves and recall [3].

= Limitations
The main limitation is the observational design, which cannot establish that loss of deep sleep causes memory decline. We did not measure amyloid or brain atrophy. In addition, 23% of the participants left the study early, and they were older and less healthy than those who stayed.

= Conclusion
Loss of slow-wave sleep is associated with faster memory decline in older adults. Trials should test whether enhancing deep sleep slows this decline.

= References
+ Sorrel A, Dunmore G. Sleep across the lifespan. _Clinical Sleep Notes_ 2014; 5: 20–41.
+ Hallam R, Quiroga T. Sleep and the fate of new memories. _Memory Reviews_ 2015; 22: 101–124.
+ Ibarra V, Strand M. Prefrontal atrophy and slow waves. _Aging and Brain Health_ 2018; 16: 355–368.
