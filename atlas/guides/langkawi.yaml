name: Langkawi
aka: [Pulau Langkawi, Kuah]
depth: short
country: MY
region: asia
timeZone: Asia/Kuala_Lumpur
at: [6.2930, 99.7270]
categories: [beach]
rhythm: beach
tagline: Old rainforest and duty-free sunsets
expect: >-
  Langkawi is a rural island of paddies, mangroves and jagged forested hills, with one busy beach strip and several secluded resorts.
  Night life is mild and beer is tax-free. The sea is warm but rarely clear, jellyfish occur, and September and October are very wet.
highlights: [A curved bridge above the jungle, Eagles over the Kilim mangroves, Low tide at Tanjung Rhu]
bestMonths: [1, 2, 3, 12]
nights: [3, 5]
climate:
  highC: [33, 34, 34, 33, 32, 31, 31, 31, 30, 31, 31, 32]
  lowC: [24, 25, 25, 25, 25, 25, 25, 25, 25, 24, 25, 24]
  rainDays: [3, 3, 7, 12, 17, 15, 17, 18, 20, 21, 14, 6]
transport: { mode: taxi, kmh: 40, accessMinutes: 9, advice: "There are no public buses. Grab is cheap but scarce in the north, and hiring a car is easy; watch for buffalo at night." }
areas:
  - { name: Cenang, at: [6.2930, 99.7270], stay: true, about: "The main strip of hotels and beach bars." }
  - { name: Pantai Kok, at: [6.3710, 99.6720], about: "The mountainous north-west corner." }
  - { name: North Coast, at: [6.4300, 99.8200], stay: true, about: "Limestone, mangroves and quiet sand." }
  - { name: Kuah, at: [6.3200, 99.8450], about: "The ferry town and the farmland behind it." }
hubs:
  - { name: Langkawi Airport, is: airport, code: LGK, at: [6.3400, 99.7330], by: taxi, minutes: 15, how: "Use Grab or the fixed-price taxi desk." }
  - { name: Kuah Jetty, is: port, at: [6.3060, 99.8510], by: taxi, minutes: 35, how: "Taxis meet the boats from Kuala Perlis and Kuala Kedah." }
dishes:
  - { name: ikan bakar, for: meal, diets: [halal], about: "Fish grilled on banana leaf with chilli paste." }
  - { name: nasi lemak, for: meal, diets: [halal], about: "Coconut rice with sambal, anchovies and egg." }
  - { name: apam balik, for: snack, diets: [vegetarian], about: "A folded market pancake of peanuts and sweetcorn." }
sights:
  - { name: SkyCab and Sky Bridge, aka: [Langkawi Cable Car], is: ride, area: Pantai Kok, at: [6.3712, 99.6717], fame: 5, minutes: 180, tags: [views, nature], setting: outdoor, price: 2, hours: "09:30-18:00; We 12:00-18:00", best: morning, kids: great, effort: moderate, book: advised,
      why: "A very steep ride to a hanging walkway", about: "Thailand is visible from the top, but wind and servicing can stop the cars." }
  - { name: Kilim mangrove boat, aka: [Kilim Geoforest Park], is: boat, area: North Coast, at: [6.4050, 99.8580], fame: 5, minutes: 180, tags: [nature, animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "Creeks, bat caves and sea eagles", about: "Choose a boatman who does not feed the wildlife." }
  - { name: Cenang Beach, aka: [Pantai Cenang], is: beach, area: Cenang, at: [6.2935, 99.7250], fame: 5, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Powdery sand facing due west", about: "Parasails by day give way to beanbags and fire jugglers." }
  - { name: Tanjung Rhu Beach, is: beach, area: North Coast, at: [6.4550, 99.8230], fame: 4, minutes: 140, tags: [beach, nature], setting: outdoor, price: 0, hours: "08:00-19:00", kids: great,
      why: "Still water and limestone stacks", about: "The public end has casuarina shade and a few food stalls." }
  - { name: Seven Wells, aka: [Telaga Tujuh], is: hike, area: Pantai Kok, at: [6.3790, 99.6740], fame: 4, minutes: 100, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:30", effort: hard,
      why: "Rock pools at the top of 600 steps", about: "The flow is thin in the dry months and dangerous after storms." }
  - { name: Island-hopping boat, is: boat, area: Cenang, at: [6.2710, 99.7350], fame: 4, minutes: 230, tags: [nature, beach], setting: outdoor, price: 2, hours: "09:00-13:00,14:00-18:00", effort: moderate,
      why: "A freshwater lake on a jungle island", about: "Bumpy shared speedboats leave Teluk Baru for Dayang Bunting." }
  - { name: Eagle Square, aka: [Dataran Lang], is: landmark, area: Kuah, at: [6.3083, 99.8520], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7",
      why: "A twelve-metre bird about to take off", about: "The island's emblem greets the ferries." }
  - { name: Underwater World, is: aquarium, area: Cenang, at: [6.2878, 99.7286], fame: 3, minutes: 80, tags: [animals], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Penguins for a rainy afternoon", about: "An ageing aquarium with a short walk-through tunnel." }
  - { name: Mahsuri's Tomb, aka: [Makam Mahsuri], is: museum, area: Kuah, at: [6.3400, 99.7840], fame: 3, minutes: 55, tags: [history], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "The woman who cursed the island", about: "Her legend is told among traditional wooden houses." }
  - { name: Langkawi Craft Complex, is: shop, area: North Coast, at: [6.4250, 99.7630], fame: 2, minutes: 50, tags: [art, shopping], setting: indoor, price: 0, hours: "10:00-18:00",
      why: "Batik painters and glass blowers", about: "State-run halls sell work from all over Malaysia." }
  - { name: Temonyong night market, is: market, area: Cenang, at: [6.2950, 99.7370], fame: 3, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Th 17:30-22:00", best: evening,
      why: "Satay and sweets for small change", about: "The travelling market stops near Cenang on Thursdays." }
eateries:
  - { name: Orkid Ria, area: Cenang, at: [6.2955, 99.7243], cuisine: [chinese, seafood], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,18:00-22:30", why: "Tiger prawns priced by weight" }
  - { name: The Cliff, area: Cenang, at: [6.2875, 99.7275], cuisine: [malaysian], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-22:00", why: "A deck on the rocks at the beach's end" }
  - { name: Wonderland Food Store, area: Kuah, at: [6.3235, 99.8380], cuisine: [chinese, seafood], price: 1, serves: [dinner], hours: "Sa-Th 18:00-22:00", why: "Cheap steamed fish under a tin roof" }
  - { name: Scarborough Fish & Chips, area: North Coast, at: [6.4400, 99.8080], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:30-20:30", kids: great, why: "Battered snapper on the north shore" }
