name: Bern
aka: [Berne, Berna]
depth: short
country: CH
region: europe
timeZone: Europe/Zurich
at: [46.9480, 7.4460]
categories: [city]
tagline: Arcades in a loop of the Aare
expect: "The Swiss seat of government is an unhurried town of green-grey sandstone on a ridge above a glacial river. Six kilometres of arcades make rain a small matter. A full day covers the centre; shops shut on Sundays and most museums on Mondays, and the fast river is for strong swimmers only."
highlights: [The Zytglogge striking the hour, The old town from the Rose Garden, Klee under three steel waves]
bestMonths: [5, 6, 7, 8, 9]
nights: [1, 2]
climate:
  highC: [3, 5, 10, 15, 19, 22, 25, 24, 19, 14, 8, 4]
  lowC: [-3, -3, 0, 4, 8, 12, 13, 13, 9, 6, 1, -2]
  rainDays: [10, 9, 10, 10, 12, 11, 11, 11, 9, 10, 10, 11]
closingDays: Dec 25 off
transport: { mode: tram, kmh: 17, accessMinutes: 9, advice: "Overnight guests travel free on trams, buses and the Gurten funicular. Bus 12 runs through the old town to the bears and the Klee centre.", links: [[Gurten, Old Town, tram, 35], [Gurten, Kirchenfeld, tram, 45]] }
areas:
  - { name: Old Town, at: [46.9480, 7.4510], stay: true, about: "Three long streets on the peninsula." }
  - { name: Kirchenfeld, at: [46.9430, 7.4570], about: "Embassies and museums over the high bridges." }
  - { name: Gurten, at: [46.9190, 7.4400], about: "The city's own hill." }
hubs:
  - { name: Bern station, is: station, at: [46.9490, 7.4395], by: walk, minutes: 7, how: "The arcades begin across the square." }
  - { name: Zurich Airport, is: airport, code: ZRH, at: [47.4505, 8.5620], by: train, minutes: 90, how: "Direct trains take about 75 minutes." }
dishes:
  - { name: Berner Platte, for: meal, about: "Smoked and boiled meats on sauerkraut and dried beans." }
  - { name: rösti, for: meal, about: "A fried cake of grated potato, here with bacon." }
  - { name: meringue with cream, for: snack, diets: [vegetarian], about: "An outsize pudding from the Emmental." }
sights:
  - { name: Zytglogge and Kramgasse, aka: [Zytglogge], is: quarter, area: Old Town, at: [46.9480, 7.4478], fame: 5, minutes: 70, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Clockwork bears and painted fountains", about: "The figures start moving about four minutes before each hour." }
  - { name: Bear Park, aka: [BärenPark], is: zoo, area: Old Town, at: [46.9480, 7.4597], fame: 4, minutes: 35, tags: [animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The city's emblem, alive on the bank", about: "The bears sleep out of sight from about November to March." }
  - { name: Bern Minster, aka: [Berner Münster], is: church, area: Old Town, at: [46.9472, 7.4512], fame: 4, minutes: 50, tags: [religion, views], setting: indoor, price: 0, hours: "12:00-16:00; Apr 15-Oct 15 Mo-Sa 10:00-17:00",
      why: "A Last Judgement over the door", about: "Switzerland's tallest spire can be climbed for a fee." }
  - { name: Rose Garden, aka: [Rosengarten], is: viewpoint, area: Old Town, at: [46.9513, 7.4603], fame: 5, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The whole river bend below", about: "A steep path climbs from the bears to a former cemetery." }
  - { name: Zentrum Paul Klee, is: gallery, area: Kirchenfeld, at: [46.9490, 7.4742], fame: 4, minutes: 100, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "A changing pick of 4,000 Klees", about: "Renzo Piano's building includes a studio for children." }
  - { name: Federal Palace, aka: [Bundeshaus, Bundesplatz], is: square, area: Old Town, at: [46.9468, 7.4442], fame: 4, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Parliament, with 26 water jets", about: "The terrace behind it faces the Eiger and Jungfrau." }
  - { name: Einstein House, aka: [Einsteinhaus], is: museum, area: Old Town, at: [46.9477, 7.4500], fame: 3, minutes: 35, tags: [science, history], setting: indoor, price: 1, hours: "Feb 5-Dec 18 10:00-17:00",
      why: "The flat where relativity was written", about: "He rented these rooms as a patent clerk in 1905." }
  - { name: Museum of Communication, is: museum, area: Kirchenfeld, at: [46.9418, 7.4500], fame: 3, minutes: 110, tags: [science], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Send a note by pneumatic tube", about: "Games and staff draw visitors into everything from post coaches to data." }
  - { name: Kunstmuseum Bern, is: gallery, area: Old Town, at: [46.9511, 7.4433], fame: 3, minutes: 85, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Hodler's lakes and Anker's children", about: "Swiss painters hang with Picasso and Meret Oppenheim." }
  - { name: Natural History Museum, is: museum, area: Kirchenfeld, at: [46.9420, 7.4488], fame: 2, minutes: 80, tags: [animals, science], setting: indoor, price: 2, hours: "10:00-17:00; Mo 14:00-17:00", kids: great,
      why: "Barry the rescue dog, stuffed", about: "Giant Alpine crystals are the other draw." }
  - { name: Gurten park, is: park, area: Gurten, at: [46.9190, 7.4400], fame: 3, minutes: 100, tags: [views, nature], setting: outdoor, price: 0, hours: "08:00-20:00", kids: great,
      why: "Meadows and a toboggan run", about: "A funicular from Wabern reaches a car-free summit." }
  - { name: Münstergasse market, is: market, area: Old Town, at: [46.9474, 7.4495], fame: 2, minutes: 35, tags: [food], setting: outdoor, price: 0, hours: "Tu,Sa 08:00-12:00", best: morning,
      why: "Aged Emmental and plaited bread", about: "Vegetable stalls continue in front of parliament." }
eateries:
  - { name: Kornhauskeller, area: Old Town, at: [46.9490, 7.4473], cuisine: [swiss], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 11:30-14:00,18:00-22:00", book: advised,
      why: "A painted vault under the granary" }
  - { name: Altes Tramdepot, area: Old Town, at: [46.9475, 7.4598], cuisine: [swiss], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "11:00-23:00", kids: great,
      why: "A brewery next to the bears" }
  - { name: Lötschberg, area: Old Town, at: [46.9493, 7.4458], cuisine: [swiss], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00",
      why: "Rösti without the cowbells" }
  - { name: Tibits Bahnhof, area: Old Town, at: [46.9487, 7.4403], cuisine: [vegetarian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00",
      why: "Forty salads and hot dishes" }
