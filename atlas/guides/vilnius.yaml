name: Vilnius
aka: [Wilno, Vilna]
depth: short
country: LT
region: europe
timeZone: Europe/Vilnius
at: [54.6810, 25.2870]
categories: [city]
tagline: Baroque courtyards among wooded hills
expect: >-
  Vilnius has a large, winding old town with a church at every turn and forest within sight of the centre.
  It was a great Jewish city until 1941, and its museums deal frankly with both occupations. Prices are moderate, crowds thin and winters hard.
highlights: [Spires from Gediminas Hill, The mock republic of Užupis, Cold pink soup with hot potatoes]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [-2, 0, 5, 13, 19, 22, 24, 23, 17, 10, 4, 0]
  lowC: [-6, -6, -3, 3, 8, 11, 14, 13, 8, 4, 0, -4]
  rainDays: [11, 10, 9, 8, 9, 10, 10, 9, 8, 10, 10, 11]
closingDays: Jan 1,Nov 1,Dec 24,Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 10, advice: "The old town is for walking. Buses and trolleybuses skirt it, with tickets in the Trafi app, and Bolt cars cost little." }
areas:
  - { name: Old Town, aka: [Senamiestis], at: [54.6810, 25.2880], stay: true, about: "Lanes and courtyards from the cathedral up to the Gate of Dawn." }
  - { name: New Town, aka: [Naujamiestis], at: [54.6870, 25.2720], about: "Ministries and shops along Gediminas Avenue." }
hubs:
  - { name: Vilnius Airport, is: airport, code: VNO, at: [54.6430, 25.2790], by: bus, minutes: 30, how: "Bus 88 goes to the old town and the 3G to the new." }
  - { name: Vilnius station, is: station, at: [54.6702, 25.2843], by: walk, minutes: 18, how: "The coach station is opposite, and the Gate of Dawn close by." }
dishes:
  - { name: cepelinai, for: meal, about: "Airship-shaped potato dumplings with pork and soured cream." }
  - { name: šaltibarščiai, for: meal, diets: [vegetarian], about: "Chilled beetroot and kefir soup, bright pink." }
  - { name: kibinai, for: snack, about: "Mutton pasties brought by the Karaites of Trakai." }
sights:
  - { name: Gediminas Tower, is: castle, area: Old Town, at: [54.6867, 25.2907], fame: 5, minutes: 60, tags: [views, history], setting: mixed, price: 1, hours: "10:00-18:00", kids: great, effort: moderate,
      why: "The last tower of the upper castle", about: "A cobbled path climbs to the brick emblem of the country." }
  - { name: Vilnius Cathedral, is: church, area: Old Town, at: [54.6858, 25.2877], fame: 5, minutes: 40, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:30; Su 14:00-17:30",
      why: "A white temple with a lone belfry", about: "Behind the columns is St Casimir's chapel of marble and silver." }
  - { name: Užupis, is: quarter, area: Old Town, at: [54.6805, 25.2950], fame: 4, minutes: 60, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A republic where dogs have rights", about: "Artists declared independence across the stream and put their constitution on a wall." }
  - { name: Gate of Dawn, aka: [Aušros Vartai], is: church, area: Old Town, at: [54.6743, 25.2895], fame: 4, minutes: 25, tags: [religion, history], setting: mixed, price: 0, hours: "07:00-19:00",
      why: "A golden Madonna over the street", about: "Pilgrims climb to a chapel in the only surviving town gate." }
  - { name: Vilnius University, is: landmark, area: Old Town, at: [54.6828, 25.2872], fame: 4, minutes: 60, tags: [architecture, history], setting: mixed, price: 1, hours: "Mo-Sa 09:30-17:00",
      why: "Thirteen linked courtyards", about: "The Jesuit college of 1579 has frescoed halls and its own great church." }
  - { name: Museum of Occupations and Freedom Fights, aka: [KGB Museum], is: museum, area: New Town, at: [54.6880, 25.2707], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "We-Sa 10:00-18:00; Su 10:00-17:00", kids: no,
      why: "The KGB's cells as they were left", about: "The prison and execution room lie beneath displays on partisans and deportation." }
  - { name: St Anne's Church, is: church, area: Old Town, at: [54.6831, 25.2932], fame: 4, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Gothic lace in 33 shapes of brick", about: "The front is the thing to see, little changed since about 1500." }
  - { name: Palace of the Grand Dukes, is: palace, area: Old Town, at: [54.6860, 25.2892], fame: 3, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "When Lithuania reached the Black Sea", about: "Rebuilt state rooms stand over the excavated walls." }
  - { name: Church of St Peter and St Paul, is: church, area: Old Town, at: [54.6941, 25.3063], fame: 3, minutes: 30, tags: [art, religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-16:30; Su 14:30-16:30",
      why: "Two thousand white stucco figures", about: "A glass ship hangs in the middle of the baroque nave." }
  - { name: MO Museum, is: gallery, area: Old Town, at: [54.6794, 25.2775], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-20:00",
      why: "Lithuanian art since the 1950s", about: "Changing shows in a white block by Daniel Libeskind." }
  - { name: Three Crosses, is: viewpoint, area: Old Town, at: [54.6867, 25.2976], fame: 3, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset, effort: moderate,
      why: "The sun going down behind the spires", about: "A hilltop monument blown up in 1950 and restored in 1989." }
  - { name: Bernardine Garden, is: park, area: Old Town, at: [54.6840, 25.2955], fame: 2, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great,
      why: "Fountains and swings by the Vilnia", about: "A former monastery garden in a bend of the stream." }
  - { name: Halė Market, is: market, area: Old Town, at: [54.6739, 25.2858], fame: 2, minutes: 35, tags: [food, local-life], setting: indoor, price: 0, hours: "Tu-Sa 07:00-17:00; Su 07:00-15:00", best: morning,
      why: "Black bread, honey and cured fat", about: "An iron hall of 1906 shared by farmers and coffee stalls." }
eateries:
  - { name: Lokys, area: Old Town, at: [54.6800, 25.2872], cuisine: [lithuanian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Boar and beaver in Gothic cellars" }
  - { name: Etno Dvaras, area: Old Town, at: [54.6832, 25.2895], cuisine: [lithuanian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great, why: "Every kind of potato dumpling" }
  - { name: Senoji Trobelė, area: New Town, at: [54.6748, 25.2690], cuisine: [lithuanian], price: 2, serves: [lunch, dinner], hours: "12:00-21:00", why: "Country cooking in a cottage room" }
  - { name: Pilies Kepyklėlė, area: Old Town, at: [54.6830, 25.2892], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-20:00", why: "Pancakes and poppy-seed cake" }
