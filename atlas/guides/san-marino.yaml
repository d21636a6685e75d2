name: San Marino
aka: [Città di San Marino, Republic of San Marino]
depth: short
country: SM
region: europe
timeZone: Europe/San_Marino
at: [43.9360, 12.4468]
categories: [city, hidden-gems]
tagline: Three towers and a very old republic
expect: >-
  The capital of a country of 34,000 people clings to the crest of Monte Titano, with the Adriatic on one side and the Apennines on the other.
  Coach parties and duty-free shops fill it by day, and it is nearly silent by night. Every street slopes, and winter fog can erase the view.
highlights: [The ridge path between the towers, A parliament the size of a town hall, Sunset after the coaches leave]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [7, 8, 11, 15, 20, 25, 28, 27, 22, 17, 12, 8]
  lowC: [2, 2, 5, 8, 12, 17, 19, 19, 15, 11, 7, 3]
  rainDays: [6, 6, 7, 8, 7, 6, 4, 5, 7, 7, 9, 8]
closingDays: Jan 1,Nov 2,Dec 25 off
transport:
  mode: bus
  kmh: 18
  accessMinutes: 15
  advice: "The walled town is for walking only. A cable car links it with Borgo Maggiore, and one pass covers the towers and state museums."
  links: [[Old Town, Borgo Maggiore, cable-car, 20]]
areas:
  - { name: Old Town, at: [43.9358, 12.4475], stay: true, about: "Stone lanes zigzagging up to the ridge." }
  - { name: Borgo Maggiore, at: [43.9415, 12.4470], about: "The arcaded market town under the cliff." }
hubs:
  - { name: Piazzale Calcigni bus stop, is: coach, at: [43.9345, 12.4450], by: walk, minutes: 10, how: "Coaches from Rimini station take 50 minutes, and public lifts go up to the gate." }
  - { name: Bologna Airport, is: airport, code: BLQ, at: [44.5310, 11.2930], by: car, minutes: 100, how: "Drive the A14 to Rimini Sud, or go by train to Rimini for the coach." }
dishes:
  - { name: piadina, for: snack, about: "Griddled flatbread folded over ham and soft cheese." }
  - { name: passatelli, for: meal, about: "Strands of breadcrumb, egg and Parmesan in broth." }
  - { name: Torta Tre Monti, for: snack, diets: [vegetarian], about: "Wafers layered with hazelnut cream and edged in chocolate." }
sights:
  - { name: Guaita Tower, aka: [Guaita, First Tower], is: castle, area: Old Town, at: [43.9353, 12.4497], fame: 5, minutes: 55, tags: [history, views], setting: mixed, price: 2, hours: "09:00-17:00", kids: great, effort: moderate,
      why: "A fortress growing out of the cliff", about: "An iron ladder reaches the top of the keep, above cells used until 1970." }
  - { name: Cesta Tower, aka: [Cesta, Second Tower], is: castle, area: Old Town, at: [43.9327, 12.4515], fame: 5, minutes: 50, tags: [history, views], setting: mixed, price: 1, hours: "09:00-17:00", kids: great, effort: moderate,
      why: "Crossbows on the highest peak", about: "The walled Witches' Pass leads here from the first tower." }
  - { name: Palazzo Pubblico, is: palace, area: Old Town, at: [43.9368, 12.4465], fame: 4, minutes: 30, tags: [history, architecture], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Sixty seats and a double throne", about: "Two heads of state are elected every six months; visits stop when the council sits." }
  - { name: Basilica of San Marino, is: church, area: Old Town, at: [43.9371, 12.4472], fame: 4, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "09:00-17:00", everyDay: true,
      why: "Relics of the founding stonemason", about: "Marinus is said to have fled to this mountain in the year 301." }
  - { name: Piazza della Libertà, is: square, area: Old Town, at: [43.9364, 12.4467], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Ridge after ridge fading westwards", about: "Cisterns under the paving once held the town's only water." }
  - { name: San Marino cable car, is: ride, area: Old Town, at: [43.9390, 12.4455], fame: 3, minutes: 30, tags: [views], setting: mixed, price: 1, hours: "08:00-18:30", kids: great,
      why: "Two minutes down the rock face", about: "The terrace by the top station looks out to Rimini and the sea." }
  - { name: Montale path, aka: [Montale, Third Tower], is: hike, area: Old Town, at: [43.9300, 12.4525], fame: 3, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Through holm oaks to the last tower", about: "The watchtower has no way in, and the drops beside it are unfenced." }
  - { name: State Museum, aka: [Museo di Stato], is: museum, area: Old Town, at: [43.9359, 12.4464], fame: 3, minutes: 50, tags: [history, art], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Guercino and gifts from well-wishers", about: "Local archaeology shares four floors with Egyptian figures and old coins." }
  - { name: National Gallery, aka: [Galleria Nazionale San Marino], is: gallery, area: Old Town, at: [43.9372, 12.4452], fame: 2, minutes: 35, tags: [art], setting: indoor, price: 1, hours: "09:00-17:00", kids: dull,
      why: "Post-war Italians in a loggia", about: "Vedova and Guttuso are among the artists collected through the republic's biennials." }
  - { name: Cava dei Balestrieri, is: landmark, area: Old Town, at: [43.9374, 12.4457], fame: 2, minutes: 15, tags: [history, sport], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The crossbow corps' quarry range", about: "Costumed contests are held on the national day, 3 September." }
  - { name: Borgo Maggiore market, is: market, area: Borgo Maggiore, at: [43.9412, 12.4475], fame: 2, minutes: 40, tags: [local-life, food], setting: outdoor, price: 0, hours: "Th 08:00-13:00", best: morning,
      why: "Weekly stalls since the 1200s", about: "Cheese and clothes have replaced the cattle." }
eateries:
  - { name: Righi, area: Old Town, at: [43.9363, 12.4469], cuisine: [italian], price: 3, serves: [lunch], hours: "12:00-15:00; Jan 7-Jan 31 off", why: "Hand-rolled pasta facing the palace" }
  - { name: La Terrazza, area: Old Town, at: [43.9358, 12.4467], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "12:30-14:30,19:30-21:30; Jan 7-Feb off", book: advised, why: "A dining room jutting over the roofs" }
  - { name: Ristorante Cesare, area: Old Town, at: [43.9345, 12.4490], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:00", why: "Grills and truffles near the towers" }
  - { name: Bellavista, area: Old Town, at: [43.9383, 12.4458], cuisine: [pizza, italian], price: 2, serves: [lunch], diets: [vegetarian], hours: "11:30-15:30", why: "Pizza close to the cable car" }
