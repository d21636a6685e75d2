name: Hiroshima
aka: [Miyajima]
depth: short
country: JP
region: asia
timeZone: Asia/Tokyo
at: [34.3935, 132.4580]
categories: [city]
tagline: A city of rivers that remembers
expect: >-
  The memorial park and museum take half a day and leave most people silent; around them is a relaxed modern city of trams and baseball.
  Give a second day to the shrine island of Miyajima, and look up the tide before you go. June is wet and August very humid.
highlights: [The Peace Memorial Museum, A red gate standing in the sea, Layered okonomiyaki off the griddle]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [10, 11, 15, 20, 25, 27, 31, 33, 29, 24, 18, 12]
  lowC: [2, 2, 5, 10, 15, 20, 24, 25, 21, 15, 9, 4]
  rainDays: [6, 7, 9, 9, 9, 11, 10, 7, 9, 6, 6, 6]
transport: { mode: tram, kmh: 13, accessMinutes: 8, advice: "Trams and buses take Suica and other IC cards. For Miyajima, take a JR train to Miyajimaguchi and the ten-minute ferry.", links: [[Centre, Miyajima, ferry, 75]] }
areas:
  - { name: Centre, aka: [Naka-ku], at: [34.3945, 132.4580], stay: true, about: "Arcades and avenues between the Peace Park and the station." }
  - { name: Miyajima, aka: [Itsukushima], at: [34.2965, 132.3205], stay: true, about: "A sacred island of deer and inns, quiet after five." }
hubs:
  - { name: Hiroshima Station, is: station, at: [34.3977, 132.4754], by: tram, minutes: 18, how: "Trams 1, 2 and 6 run into the centre." }
  - { name: Hiroshima Airport, is: airport, code: HIJ, at: [34.4400, 132.9190], by: bus, minutes: 60, how: "Coaches go to the station and the central bus terminal." }
dishes:
  - { name: Hiroshima okonomiyaki, for: meal, about: "A crêpe stacked with cabbage, pork, noodles and egg." }
  - { name: grilled oysters, for: snack, about: "Farmed in the bay and plumpest in winter." }
  - { name: momiji manju, for: snack, diets: [vegetarian], about: "A maple-leaf sponge filled with bean paste." }
sights:
  - { name: Peace Memorial Museum, aka: [Hiroshima Peace Memorial Museum], is: museum, area: Centre, at: [34.3915, 132.4523], fame: 5, minutes: 120, tags: [history], setting: indoor, price: 1, hours: "08:30-18:00; Dec-Feb 08:30-17:00; Dec 30,Dec 31 off", kids: dull, book: advised,
      why: "6 August 1945, person by person", about: "Clothes, a tricycle and survivors' drawings, which can distress young children." }
  - { name: Atomic Bomb Dome and Peace Park, aka: [Hiroshima Peace Memorial, Genbaku Dome], is: landmark, area: Centre, at: [34.3955, 132.4536], fame: 5, minutes: 70, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The ruin left as the bomb left it", about: "Across the river are the cenotaph and the children's paper cranes." }
  - { name: Itsukushima Shrine, is: temple, area: Miyajima, at: [34.2960, 132.3198], fame: 5, minutes: 70, tags: [religion, architecture, views], setting: outdoor, price: 1, hours: "06:30-17:00; Mar-Oct 14 06:30-18:00",
      why: "Halls and a gate afloat at high tide", about: "At low water you can walk out across the sand to the great torii." }
  - { name: Mount Misen ropeway, aka: [Miyajima Ropeway], is: ride, area: Miyajima, at: [34.2932, 132.3268], fame: 4, minutes: 150, tags: [views, nature], setting: outdoor, price: 2, hours: "09:00-16:00", effort: moderate, kids: great,
      why: "Islands scattered over the Inland Sea", about: "Two cable cars and a half-hour climb reach a summit of boulders." }
  - { name: Daisho-in, is: temple, area: Miyajima, at: [34.2920, 132.3185], fame: 4, minutes: 55, tags: [religion, art], setting: mixed, price: 0, hours: "08:00-17:00", effort: moderate, kids: great,
      why: "Five hundred statues in knitted caps", about: "A hillside temple with prayer wheels and a cave of lanterns." }
  - { name: Shukkei-en, is: garden, area: Centre, at: [34.4003, 132.4675], fame: 4, minutes: 55, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:00; Dec 29-Dec 31 off",
      why: "Lakes and mountains in miniature", about: "A lord's strolling garden of 1620, replanted after the bomb." }
  - { name: Hiroshima Castle grounds, aka: [Hiroshima Castle], is: castle, area: Centre, at: [34.4010, 132.4595], fame: 3, minutes: 45, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Moats, and trees that survived the blast", about: "The concrete keep closed in 2026 and is seen from outside." }
  - { name: Orizuru Tower, is: viewpoint, area: Centre, at: [34.3957, 132.4547], fame: 3, minutes: 50, tags: [views], setting: mixed, price: 2, hours: "10:00-18:00; Dec 31 off", best: sunset, kids: great,
      why: "An open wooden deck above the Dome", about: "Fold a paper crane, drop it down a glass wall and descend by slide." }
  - { name: Omotesando street, is: market, area: Miyajima, at: [34.2990, 132.3218], fame: 3, minutes: 40, tags: [food, shopping], setting: outdoor, price: 0, hours: "10:00-17:00",
      why: "Oyster grills and maple-cake machines", about: "The way from the pier, where deer will eat any paper you hold." }
  - { name: Senjokaku, is: temple, area: Miyajima, at: [34.2975, 132.3203], fame: 3, minutes: 25, tags: [architecture], setting: indoor, price: 1, hours: "08:30-16:30",
      why: "A warlord's hall, never finished", about: "Hideyoshi died before it got walls, so the breeze blows through." }
  - { name: Hiroshima Museum of Art, is: gallery, area: Centre, at: [34.3986, 132.4581], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00; Dec 29-Jan 2 off",
      why: "One of Van Gogh's last gardens", about: "French painting in a small round pavilion." }
  - { name: Nagarekawa, is: nightlife, area: Centre, at: [34.3905, 132.4645], fame: 3, minutes: 60, tags: [nightlife, food], setting: mixed, price: 0, hours: "18:00-02:00", best: evening, kids: no,
      why: "Local sake in stacked little bars", about: "The neon quarter begins where the Hondori arcade ends." }
eateries:
  - { name: Okonomimura, area: Centre, at: [34.3912, 132.4620], cuisine: [okonomiyaki], price: 1, serves: [lunch, dinner], hours: "11:30-21:30", kids: great, why: "Three floors of griddle counters" }
  - { name: Nagata-ya, area: Centre, at: [34.3940, 132.4547], cuisine: [okonomiyaki], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Th-Mo 11:00-20:00; Dec 31-Jan 2 off", why: "Meat-free versions too, by the park" }
  - { name: Mitchan Sohonten Hatchobori, area: Centre, at: [34.3962, 132.4635], cuisine: [okonomiyaki], price: 1, serves: [lunch, dinner], hours: "We-Mo 11:30-14:30,17:30-21:00", why: "The stall that shaped the dish" }
  - { name: Kakiya, area: Miyajima, at: [34.2988, 132.3217], cuisine: [seafood], price: 2, serves: [lunch], hours: "10:30-17:00", why: "Oysters grilled, fried and on rice" }
