name: Astana
aka: [Nur-Sultan, Akmola]
depth: short
country: KZ
region: asia
timeZone: Asia/Almaty
at: [51.1283, 71.4280]
categories: [city]
tagline: A capital dropped on the steppe
expect: "Oil money has lined one long axis with a glass tent, a golden egg and a pyramid since the government moved here in 1997. It is clean, strange and built at a scale that defeats walkers. Winters reach minus thirty with a cutting wind."
highlights: [The gold sphere of Baiterek, Scythian treasure in the National Museum, The boulevard lit at night]
bestMonths: [5, 6, 7, 8, 9]
nights: [1, 2]
climate:
  highC: [-10, -8, -1, 12, 21, 26, 27, 25, 19, 10, -1, -8]
  lowC: [-19, -18, -11, 1, 8, 14, 15, 13, 7, 0, -9, -16]
  rainDays: [5, 5, 5, 5, 6, 6, 8, 5, 4, 6, 7, 7]
transport: { mode: taxi, kmh: 25, accessMinutes: 6, advice: "Buildings that look close are often half an hour apart on foot. Use Yandex Go, and wait for it indoors in winter.", links: [[Left Bank, Akmol, taxi, 45], [Right Bank, Akmol, taxi, 50], [Expo district, Akmol, taxi, 50], [Independence Square, Akmol, taxi, 55]] }
areas:
  - { name: Left Bank, at: [51.1290, 71.4220], stay: true, about: "The new government axis." }
  - { name: Independence Square, at: [51.1215, 71.4690], about: "Ceremonial buildings east of the river." }
  - { name: Right Bank, at: [51.1600, 71.4230], about: "The Soviet town and its embankment." }
  - { name: Expo district, at: [51.0880, 71.4140], about: "The southern edge, towards the airport." }
  - { name: Akmol, at: [51.0780, 70.9720], about: "A steppe village forty minutes west." }
hubs:
  - { name: Astana Airport, is: airport, code: NQZ, at: [51.0275, 71.4610], by: taxi, minutes: 30, how: "App taxis come straight up Kabanbay Batyr Avenue." }
  - { name: Nurly Zhol station, is: station, at: [51.1123, 71.5318], by: taxi, minutes: 25, how: "Some trains still use the old station on the Right Bank." }
dishes:
  - { name: kazy, for: meal, about: "Horse rib sausage with garlic, sliced cold." }
  - { name: kuyrdak, for: meal, about: "Liver and meat fried with potato and onion." }
  - { name: kumis, for: drink, about: "Sour, faintly fizzy fermented mare's milk." }
sights:
  - { name: Baiterek Tower, aka: [Baiterek], is: viewpoint, area: Left Bank, at: [51.1283, 71.4305], fame: 5, minutes: 55, tags: [views, architecture], setting: indoor, price: 1, hours: "10:00-13:00,14:00-20:00", best: sunset, kids: great,
      why: "A golden egg in a steel tree", about: "The deck is 97 metres up, for the year the capital moved." }
  - { name: Khan Shatyr, aka: [Khan Shatyr Entertainment Center], is: shop, area: Left Bank, at: [51.1325, 71.4038], fame: 5, minutes: 75, tags: [architecture, shopping], setting: indoor, price: 0, hours: "10:00-22:00", kids: great,
      why: "A leaning tent with a beach on top", about: "Norman Foster's translucent mall stays warm through the winter." }
  - { name: National Museum of Kazakhstan, is: museum, area: Independence Square, at: [51.1183, 71.4695], fame: 4, minutes: 130, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Gold from the burial mounds", about: "The upper floors add modern Kazakh painting." }
  - { name: Hazrat Sultan Mosque, is: mosque, area: Independence Square, at: [51.1253, 71.4722], fame: 4, minutes: 35, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-20:00; Fr 15:00-20:00",
      why: "Pale blue ornament under a white dome", about: "Hooded robes are lent at the door." }
  - { name: Astana Grand Mosque, is: mosque, area: Expo district, at: [51.0730, 71.4110], fame: 4, minutes: 60, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-20:00; Fr 15:00-20:00",
      why: "Central Asia's largest prayer hall", about: "A wall of lit mosaic spells out the 99 names of God." }
  - { name: Palace of Peace and Reconciliation, aka: [The Pyramid], is: landmark, area: Independence Square, at: [51.1231, 71.4635], fame: 3, minutes: 50, tags: [architecture], setting: indoor, price: 1, hours: "10:00-18:00",
      why: "Slanting lifts and stained-glass doves", about: "Guides lead through hanging gardens to the round table at the apex." }
  - { name: Nurzhol Boulevard, is: quarter, area: Left Bank, at: [51.1272, 71.4370], fame: 4, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Towers that change colour after dark", about: "The promenade ends between two gold cones at the presidential palace." }
  - { name: Astana Opera, is: landmark, area: Left Bank, at: [51.1355, 71.4108], fame: 3, minutes: 20, tags: [architecture, music], setting: outdoor, price: 0, hours: "24/7",
      why: "A Roman portico dated 2013", about: "The marble interior is seen with a ticket for a performance." }
  - { name: Astana Botanical Garden, is: park, area: Expo district, at: [51.1060, 71.4165], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "08:00-22:00", kids: great,
      why: "Cycle loops round young birches", about: "Ponds and playgrounds break up the new apartment blocks." }
  - { name: Ishim embankment, aka: [Atyrau Bridge], is: park, area: Right Bank, at: [51.1575, 71.4250], fame: 3, minutes: 50, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A footbridge scaled like a sturgeon", about: "Pleasure boats give way to ice fishermen in winter." }
  - { name: ALZhIR Museum, is: museum, area: Akmol, at: [51.0783, 70.9720], fame: 3, minutes: 80, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Stalin's camp for traitors' wives", about: "Letters and a prison wagon recall the thousands of women held here." }
eateries:
  - { name: Line Brew, area: Right Bank, at: [51.1635, 71.4160], cuisine: [steakhouse], price: 3, serves: [lunch, dinner], hours: "12:00-24:00",
      why: "Horse steak on Kenesary Street" }
  - { name: Khan Shatyr food court, area: Left Bank, at: [51.1326, 71.4036], cuisine: [central-asian, international], price: 1, serves: [lunch, dinner], diets: [halal], hours: "10:00-22:00", kids: great,
      why: "Noodles and doner under the tent" }
  - { name: Keruen food court, area: Left Bank, at: [51.1282, 71.4248], cuisine: [international], price: 1, serves: [lunch, dinner], hours: "10:00-22:00",
      why: "Where the ministries eat lunch" }
