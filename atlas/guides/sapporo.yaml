name: Sapporo
depth: short
country: JP
region: asia
timeZone: Asia/Tokyo
at: [43.0610, 141.3540]
categories: [city]
tagline: Deep snow, miso ramen and beer
expect: >-
  Hokkaido's capital was laid out on an American grid in the 1870s, so it has parks and breweries where other Japanese cities have temples.
  About five metres of snow fall each winter, and pavements are icy until March. Summers are mild, and rooms for February's Snow Festival go months ahead.
highlights: [City lights from Mount Moiwa, Grilled mutton in a brick beer hall, Snow sculptures in Odori Park]
bestMonths: [2, 5, 6, 7, 8, 9, 10]
nights: [2, 4]
climate:
  highC: [0, 0, 5, 12, 18, 22, 25, 26, 23, 16, 9, 2]
  lowC: [-6, -6, -2, 3, 9, 13, 18, 19, 15, 8, 2, -4]
  rainDays: [18, 16, 14, 9, 9, 7, 8, 9, 10, 12, 15, 16]
transport: { mode: metro, kmh: 26, accessMinutes: 12, advice: "Three subway lines meet at Odori, and a tram loops towards Mount Moiwa. IC cards work on all; a heated passage joins the station to Susukino.", links: [[Odori, Moerenuma, bus, 55], [Odori, Moiwa, tram, 35]] }
areas:
  - { name: Odori, aka: [Susukino], at: [43.0610, 141.3540], stay: true, about: "The central grid from the station to the night quarter." }
  - { name: Maruyama, at: [43.0600, 141.2960], about: "Wooded western suburbs at the foot of the hills." }
  - { name: Moiwa, at: [43.0317, 141.3330], about: "A forested peak on the tram line." }
  - { name: Moerenuma, at: [43.1225, 141.4260], about: "Flat farmland on the north-east edge." }
hubs:
  - { name: New Chitose Airport, is: airport, code: CTS, at: [42.7875, 141.6810], by: train, minutes: 55, how: "Rapid trains reach Sapporo Station in about 40 minutes, snow permitting." }
  - { name: Sapporo Station, is: station, at: [43.0687, 141.3508], by: walk, minutes: 12, how: "Follow the underground walkway south." }
dishes:
  - { name: miso ramen, for: meal, about: "Curly noodles in a rich broth, often with corn and butter." }
  - { name: soup curry, for: meal, about: "A thin spiced broth with a chicken leg and big fried vegetables." }
  - { name: jingisukan, for: meal, about: "Mutton that you grill on a domed iron plate." }
sights:
  - { name: Odori Park, is: park, area: Odori, at: [43.0599, 141.3475], fame: 5, minutes: 50, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Twelve blocks of lawns and festivals", about: "A former firebreak that hosts snow sculptures in February and beer gardens in summer." }
  - { name: Mount Moiwa Ropeway, is: viewpoint, area: Moiwa, at: [43.0317, 141.3330], fame: 5, minutes: 90, tags: [views], setting: mixed, price: 2, hours: "11:00-22:00; Apr off", best: sunset, kids: great,
      why: "Two million people's lights below", about: "A gondola and a tiny cable car climb through old forest." }
  - { name: Sapporo Beer Museum, is: museum, area: Odori, at: [43.0715, 141.3689], fame: 4, minutes: 60, tags: [food, history], setting: indoor, price: 1, hours: "Tu-Su 11:00-18:00; Dec 30-Jan 4 off", kids: dull,
      why: "Old posters and a tasting flight", about: "Japan's brewing story in a red-brick factory of 1890." }
  - { name: Susukino, is: nightlife, area: Odori, at: [43.0555, 141.3533], fame: 4, minutes: 70, tags: [nightlife, food], setting: mixed, price: 0, hours: "24/7", best: evening, kids: dull,
      why: "Neon, ramen and a late parfait", about: "Thousands of bars spread out from the whisky sign at the crossing." }
  - { name: Hokkaido Shrine, aka: [Hokkaido Jingu], is: temple, area: Maruyama, at: [43.0543, 141.3078], fame: 4, minutes: 55, tags: [religion, nature], setting: outdoor, price: 0, hours: "07:00-16:00",
      why: "Cedars, squirrels and May blossom", about: "The settlers' shrine stands at the back of Maruyama Park." }
  - { name: Nijo Market, is: market, area: Odori, at: [43.0583, 141.3585], fame: 4, minutes: 40, tags: [food], setting: mixed, price: 0, hours: "07:00-16:00", best: morning,
      why: "Hairy crab and sea urchin for breakfast", about: "One block of fishmongers with rice-bowl counters between them." }
  - { name: Shiroi Koibito Park, is: theme-park, area: Maruyama, at: [43.0887, 141.2717], fame: 4, minutes: 100, tags: [food], setting: mixed, price: 1, hours: "10:00-17:00", kids: great,
      why: "A biscuit factory in mock Tudor", about: "Watch Hokkaido's favourite souvenir come off the line." }
  - { name: Sapporo Clock Tower, is: landmark, area: Odori, at: [43.0626, 141.3536], fame: 3, minutes: 25, tags: [history], setting: indoor, price: 1, hours: "08:45-17:00; Jan 1-Jan 3 off",
      why: "A Midwestern hall among office blocks", about: "The farm college's drill hall has kept time with a Boston clock since 1881." }
  - { name: Moerenuma Park, is: park, area: Moerenuma, at: [43.1225, 141.4260], fame: 3, minutes: 130, tags: [art, nature], setting: outdoor, price: 0, hours: "07:00-21:00", kids: great,
      why: "A rubbish tip turned into one sculpture", about: "Isamu Noguchi designed its hills and glass pyramid, and people sledge here in winter." }
  - { name: Okurayama Ski Jump, is: viewpoint, area: Maruyama, at: [43.0513, 141.2900], fame: 3, minutes: 65, tags: [sport, views], setting: outdoor, price: 1, hours: "09:00-17:00; Apr off", kids: great,
      why: "A chairlift to the 1972 Olympic start", about: "The ramp points straight at the city centre." }
  - { name: Hokkaido University Museum, is: museum, area: Odori, at: [43.0727, 141.3422], fame: 3, minutes: 80, tags: [science, nature], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00; Dec 28-Jan 4 off",
      why: "Fossils on a campus of elms", about: "The ginkgo avenue nearby turns yellow in late October." }
  - { name: Tanukikoji arcade, is: shop, area: Odori, at: [43.0572, 141.3520], fame: 3, minutes: 45, tags: [shopping, local-life], setting: indoor, price: 0, hours: "10:00-21:00",
      why: "Seven blocks out of the weather", about: "A covered street that has traded since the city began." }
eateries:
  - { name: Sapporo Beer Garden, area: Odori, at: [43.0718, 141.3695], cuisine: [japanese, grill], price: 3, serves: [lunch, dinner], hours: "11:30-21:00; Dec 31 off", book: advised, why: "Mutton and lager by a copper kettle" }
  - { name: Ganso Ramen Yokocho, area: Odori, at: [43.0546, 141.3544], cuisine: [ramen], price: 1, serves: [lunch, dinner], hours: "11:00-24:00", why: "Seventeen counters in one alley" }
  - { name: Soup Curry Garaku, area: Odori, at: [43.0580, 141.3555], cuisine: [japanese, curry], price: 2, serves: [lunch, dinner], hours: "11:30-15:00,17:00-20:30", why: "Pick your heat and take a queue ticket" }
  - { name: Daruma Honten, area: Odori, at: [43.0540, 141.3525], cuisine: [japanese, grill], price: 2, serves: [dinner], hours: "17:00-24:00; Dec 31-Jan 2 off", why: "A smoky jingisukan counter from 1954" }
