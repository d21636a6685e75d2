name: Coimbra
aka: [Coímbra]
depth: short
country: PT
region: europe
timeZone: Europe/Lisbon
at: [40.2090, -8.4290]
categories: [city]
tagline: Black capes on a hill of books
expect: "Portugal's medieval capital is crowned by its oldest university, whose students still wear capes and sing their own kind of fado. It makes an easy stop between Lisbon and Porto. The climb from the river is punishing, and the town is riotous in May's graduation week and sleepy in August."
highlights: [The gilded Joanina Library, A student serenade, Mosaics at Conímbriga]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [15, 16, 19, 20, 23, 26, 29, 29, 27, 23, 18, 15]
  lowC: [5, 6, 8, 9, 11, 14, 15, 15, 14, 12, 8, 6]
  rainDays: [11, 10, 9, 11, 9, 4, 2, 2, 5, 10, 11, 12]
closingDays: Jan 1,Dec 24,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 13, advice: "Take a bus or a cheap taxi up to the university and walk down.", links: [[Alta, Baixa, walk, 12], [Condeixa, Baixa, taxi, 28], [Condeixa, Alta, taxi, 30], [Condeixa, Santa Clara, taxi, 25]] }
areas:
  - { name: Baixa, at: [40.2100, -8.4295], stay: true, about: "Shopping lanes on the level ground by the Mondego." }
  - { name: Alta, at: [40.2080, -8.4255], about: "The university hill and its stairways." }
  - { name: Santa Clara, at: [40.2020, -8.4340], about: "Convents across the bridge." }
  - { name: Condeixa, at: [40.1000, -8.4930], about: "Olive country sixteen kilometres south." }
hubs:
  - { name: Coimbra-B station, is: station, at: [40.2248, -8.4405], by: taxi, minutes: 12, how: "Trains stop two kilometres north of the centre, so go on by bus or taxi." }
  - { name: Porto Airport, is: airport, code: OPO, at: [41.2370, -8.6700], by: bus, minutes: 120, how: "Direct coaches run several times a day." }
dishes:
  - { name: chanfana, for: meal, about: "Old goat baked in red wine in a black pot." }
  - { name: leitão, for: meal, about: "Peppery suckling pig from nearby Bairrada." }
  - { name: pastel de Tentúgal, for: snack, diets: [vegetarian], about: "Egg cream in tissue-thin pastry." }
sights:
  - { name: University and Joanina Library, aka: [University of Coimbra, Biblioteca Joanina], is: palace, area: Alta, at: [40.2075, -8.4260], fame: 5, minutes: 120, tags: [history, architecture], setting: mixed, price: 2, hours: "09:00-13:00,14:00-17:00", book: required,
      why: "A baroque library guarded by bats", about: "The ticket adds the tiled chapel and the former royal palace to a short timed slot among the books." }
  - { name: Old Cathedral, aka: [Sé Velha], is: church, area: Alta, at: [40.2088, -8.4270], fame: 4, minutes: 35, tags: [religion, architecture], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:30; Su 12:00-17:00",
      why: "Romanesque with battlements", about: "It was built when the Moorish frontier was close." }
  - { name: Santa Cruz Monastery, is: church, area: Baixa, at: [40.2110, -8.4288], fame: 4, minutes: 40, tags: [history, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-16:30; Su 14:00-17:00",
      why: "Tombs of the first two kings", about: "Manueline carving surrounds them, with a quiet cloister behind." }
  - { name: Fado ao Centro, is: show, area: Alta, at: [40.2089, -8.4283], fame: 5, minutes: 55, tags: [music], setting: indoor, price: 2, hours: "18:00-19:00", book: advised,
      why: "Serenades sung by men in capes", about: "Graduates perform and explain the Coimbra style every evening." }
  - { name: Botanical Garden, aka: [Botanical Garden of the University of Coimbra], is: garden, area: Alta, at: [40.2055, -8.4215], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "09:00-17:30",
      why: "Terraces and bamboo by an aqueduct", about: "The Marquis of Pombal founded it in 1772." }
  - { name: Science Museum, is: museum, area: Alta, at: [40.2103, -8.4237], fame: 3, minutes: 55, tags: [science], setting: indoor, price: 2, hours: "09:00-13:00,14:00-17:00",
      why: "An Enlightenment chemistry lab", about: "Brass instruments and a cabinet of curiosities come with most university tickets." }
  - { name: Santa Clara-a-Velha, aka: [Monastery of Santa Clara-a-Velha], is: ruins, area: Santa Clara, at: [40.2015, -8.4332], fame: 3, minutes: 50, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "A convent dug out of river mud", about: "The nuns gave up on it in 1677, and floods can still close it." }
  - { name: Santa Clara-a-Nova, is: church, area: Santa Clara, at: [40.2028, -8.4372], fame: 2, minutes: 40, tags: [religion, views], setting: indoor, price: 1, hours: "Mo-Sa 09:30-17:30", effort: moderate,
      why: "A sainted queen's silver tomb", about: "The forecourt has the full view of the university hill." }
  - { name: Portugal dos Pequenitos, is: theme-park, area: Santa Clara, at: [40.2025, -8.4347], fame: 3, minutes: 90, tags: [architecture], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Child-sized houses and monuments", about: "It dates from 1940, as its colonial pavilions make plain." }
  - { name: Quinta das Lágrimas gardens, is: garden, area: Santa Clara, at: [40.1980, -8.4335], fame: 3, minutes: 45, tags: [history, nature], setting: outdoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "The spring of Inês de Castro's tears", about: "Red algae pass for the blood of the prince's murdered lover." }
  - { name: Conímbriga, is: ruins, area: Condeixa, at: [40.0990, -8.4910], fame: 4, minutes: 120, tags: [history], setting: outdoor, price: 2, hours: "10:00-17:30; May 1 off",
      why: "Roman mosaics and garden fountains", about: "A hasty late wall cuts straight through the best houses." }
  - { name: Mondego riverside, aka: [Parque Verde do Mondego], is: park, area: Baixa, at: [40.2020, -8.4260], fame: 2, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A footbridge of coloured glass", about: "Level lawns offer a rest from the hills." }
eateries:
  - { name: Zé Manel dos Ossos, area: Baixa, at: [40.2080, -8.4300], cuisine: [portuguese], price: 1, serves: [lunch, dinner], hours: "Tu-Fr 12:30-15:00,19:30-22:00; Sa 12:30-15:00",
      why: "Pork bones in a note-covered den" }
  - { name: Café Santa Cruz, area: Baixa, at: [40.2108, -8.4289], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "09:00-20:00",
      why: "Coffee under church vaults" }
  - { name: Solar do Bacalhau, area: Baixa, at: [40.2085, -8.4307], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "12:00-15:00,19:00-22:30",
      why: "Thick cuts of salt cod" }
  - { name: Zé Neto, area: Baixa, at: [40.2090, -8.4305], cuisine: [portuguese], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,19:00-22:00",
      why: "Chanfana as served since the 1950s" }
