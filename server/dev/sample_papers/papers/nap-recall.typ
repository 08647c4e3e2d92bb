= Introduction
New memories are fragile. In the hours after learning they are either stabilized or lost, and sleep tips the balance toward keeping them [1]. According to the active consolidation account, the hippocampus replays recent experience during slow-wave sleep and gradually transfers it to the neocortex [2].

Most evidence for this account comes from a full night of sleep. Night studies are hard to interpret, because the sleeping and waking groups learn and are tested at different times of day. A daytime nap avoids this confound, since both groups follow the same schedule.

Earlier nap studies reported better recall within a few hours of waking [3]. Such an advantage may be temporary. People who stay awake might catch up during the following night, in which case a nap would only bring consolidation forward. For students and shift workers, the practical question is whether anything remains days later.

A second open question concerns the length of a nap. Slow-wave sleep usually begins 20 to 30 minutes after sleep onset, so a brief nap contains little of it [4]. If slow waves carry the benefit, a nap should help only when it is long enough to include them.

Habit may matter as well. Regular nappers fall asleep faster and feel less groggy on waking, and some authors have argued that only they profit from daytime sleep [5]. Previous samples were too small to test this claim.

We therefore asked whether one afternoon nap changes what people remember a week later. We expected that a nap would slow forgetting, and that its benefit would grow with the amount of slow-wave sleep.

#pagebreak(weak: true)
= Methods
== Participants
We recruited 96 healthy adults aged 18 to 35 years, of whom 51 were women. We excluded volunteers who worked night shifts, had a sleep disorder or took sedatives. Participants avoided caffeine and alcohol for 24 hours before each visit.

== Procedure
Our method was a randomized controlled trial with two parallel groups. Participants learned 80 unrelated word pairs at noon and were then randomly assigned to a 60-minute nap or to quiet rest. The rest group listened to instrumental music in a dim room while an experimenter confirmed that they stayed awake.

Memory was measured with a cued recall test after 30 minutes and again after one week. Each test used a different half of the word pairs, so that the first test could not serve as practice for the second.

== Sleep recording
Sleep was recorded with polysomnography, using six EEG channels sampled at 256 Hz. Two scorers who were blind to the memory results staged the recordings in 30-second epochs.

== Analysis
We compared the groups with a linear mixed model that adjusted for performance at the end of learning. The sample size gave 80% power to detect a standardized difference of 0.58.

= Results
Participants in the nap group slept for 49 minutes on average, including 18 minutes of slow-wave sleep. The groups performed equally well at the end of learning.

After one week, the nap group recalled 21% more word pairs than the rest group (23.6 versus 19.5 of 40 pairs; d = 0.68; p = 0.001). The advantage was already present after 30 minutes and did not shrink over the week (Table 1).

#figure(
  table(
    columns: 4,
    [Test], [Nap], [Rest], [Effect size],
    [End of learning], [32.1], [32.3], [0.03],
    [After 30 minutes], [30.8], [27.4], [0.61],
    [After one week], [23.6], [19.5], [0.68],
  ),
  caption: [Mean number of word pairs recalled, out of 40.],
)

Time in slow-wave sleep correlated with retention after one week (r = 0.46), whereas time in light sleep did not (r = 0.07). Habitual nappers and people who rarely nap benefited to a similar degree.

Eleven participants felt groggy on waking. This sleep inertia had faded by the time of the first test, and no other side effects were reported.

= Discussion
A single nap produced a memory advantage that survived seven nights of ordinary sleep. The rest group did not catch up, which suggests that the first hours after learning are a window in which sleep protects memories that would otherwise be lost.

The link with slow-wave sleep agrees with the active consolidation account. It also implies that very short naps may not have the same effect, because they end before deep sleep begins.

= Limitations
The main limitation of this study is that all participants were young, healthy adults, so the findings may not apply to children or older people. Word pairs are also much simpler than the material that students learn. Participants knew whether they had slept, and their expectations could have influenced their effort.

= Conclusion
A 60-minute nap after learning improves recall for at least one week. Future work should test whether naps help with complex material in classrooms.

= References
+ Hallam R, Quiroga T. Sleep and the fate of new memories. _Memory Reviews_ 2015; 22: 101–124.
+ Brandvold K, Imai S. Hippocampal replay in slow-wave sleep. _Systems Neuroscience Letters_ 2017; 9: 44–58.
+ Delacroix P, Mbeki N. Same-day benefits of a midday nap. _Journal of Sleep and Cognition_ 2019; 7: 12–21.
+ Sorrel A. The architecture of daytime sleep. _Clinical Sleep Notes_ 2012; 3: 77–85.
+ Vance L, Oyelaran F. Who profits from napping? _Behavioural Rhythms_ 2020; 15: 230–241.
