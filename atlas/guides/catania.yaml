name: Catania
aka: [Catane]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [37.5045, 15.0870]
categories: [city]
tagline: Black baroque at the foot of Etna
expect: >-
  Catania was rebuilt in lava stone after the earthquake of 1693, and the volcano smokes at the end of its main street.
  It is sooty, loud and good value, with a fierce fish market and late student nights. Ash sometimes shuts the airport, and nothing should be left in a parked car.
highlights: [Morning at the fish market, Granita and brioche for breakfast, A monastery built over a lava flow]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [16, 16, 18, 21, 25, 30, 33, 33, 29, 25, 20, 17]
  lowC: [6, 6, 7, 9, 13, 17, 20, 21, 18, 15, 11, 7]
  rainDays: [7, 5, 5, 4, 2, 1, 1, 1, 4, 6, 6, 7]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 14, accessMinutes: 14, advice: "The centre is best on foot. Buses and a single metro line reach the suburbs, and Etna needs most of a day with a tour or a hired car.", links: [[Etna, Old Town, car, 70], [Etna, Seafront, car, 70]] }
areas:
  - { name: Old Town, at: [37.5035, 15.0860], stay: true, about: "Baroque streets around the cathedral and along Via Etnea." }
  - { name: Seafront, at: [37.5160, 15.1080], about: "Old sulphur works and black rocks north of the station." }
  - { name: Etna, at: [37.7000, 14.9990], about: "The end of the road at Rifugio Sapienza, 1,900 metres up the volcano." }
hubs:
  - { name: Catania Airport, aka: [Fontanarossa], is: airport, code: CTA, at: [37.4700, 15.0665], by: bus, minutes: 30, how: "The Alibus loops through the centre and past the station." }
  - { name: Catania Centrale, is: station, at: [37.5068, 15.1000], by: walk, minutes: 20, how: "Walk west to the cathedral, or take a taxi after dark." }
dishes:
  - { name: pasta alla Norma, for: meal, diets: [vegetarian], about: "Tomato, fried aubergine and salted ricotta, named after Bellini's opera." }
  - { name: granita with brioche, for: snack, diets: [vegetarian], about: "Almond or pistachio ice scooped up with a warm bun." }
  - { name: an arancino, for: snack, about: "The fried rice ball, made pointed here like the volcano." }
sights:
  - { name: Piazza del Duomo, is: square, area: Old Town, at: [37.5025, 15.0871], fame: 5, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A lava elephant carrying an obelisk", about: "The grey and white centrepiece of the rebuilt city." }
  - { name: La Pescheria, aka: [Fish market], is: market, area: Old Town, at: [37.5017, 15.0868], fame: 5, minutes: 50, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 07:00-13:30", best: morning,
      why: "Swordfish heads and bellowing sellers", about: "The catch is cut up in a sunken square behind the Amenano fountain.", tip: "The paving runs with water, so avoid sandals." }
  - { name: Catania Cathedral, is: church, area: Old Town, at: [37.5025, 15.0882], fame: 4, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-12:00,16:00-18:00",
      why: "St Agatha's shrine and Bellini's tomb", about: "Norman apses survive behind the marble front." }
  - { name: Benedictine Monastery, aka: [Monastero di San Nicolò l'Arena], is: landmark, area: Old Town, at: [37.5036, 15.0803], fame: 4, minutes: 80, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-17:00", book: advised,
      why: "Cloisters, kitchens and a wall of lava", about: "Guided tours go through a huge monastery that now belongs to the university." }
  - { name: Roman Theatre, aka: [Teatro Romano], is: ruins, area: Old Town, at: [37.5026, 15.0837], fame: 4, minutes: 45, tags: [history], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great, effort: moderate,
      why: "Ancient seats hidden among flats", about: "An ordinary doorway opens on a theatre with a stream flooding its stage." }
  - { name: Via dei Crociferi, is: quarter, area: Old Town, at: [37.5042, 15.0848], fame: 4, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Four baroque churches in one short street", about: "A convent bridge spans the entrance, and bars fill the nearby steps at night." }
  - { name: Badia di Sant'Agata dome, is: viewpoint, area: Old Town, at: [37.5030, 15.0884], fame: 3, minutes: 35, tags: [views], setting: mixed, price: 1, hours: "Tu-Sa 09:30-17:00; Su 09:30-12:30", effort: moderate,
      why: "Etna and the sea from one balcony", about: "Stairs lead to the roof and lantern of the church beside the cathedral." }
  - { name: Villa Bellini, aka: [Giardino Bellini], is: park, area: Old Town, at: [37.5113, 15.0847], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "07:00-20:00", kids: great,
      why: "Shade and a bandstand off Via Etnea", about: "Two small hills of palms and fig trees, with a playground." }
  - { name: Ursino Castle square, aka: [Castello Ursino], is: square, area: Old Town, at: [37.4990, 15.0847], fame: 3, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A sea fort stranded inland by lava", about: "Frederick II's castle lost its shoreline in the eruption of 1669.", tip: "Works have limited entry to the museum inside, so ask at the door." }
  - { name: Museum of the 1943 Landings, aka: [Museo Storico dello Sbarco in Sicilia], is: museum, area: Seafront, at: [37.5110, 15.1030], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-15:00",
      why: "Sit out a simulated air raid", about: "The Allied invasion of Sicily, told in a former sulphur refinery." }
  - { name: Piazza Bellini, is: nightlife, area: Old Town, at: [37.5040, 15.0907], fame: 2, minutes: 60, tags: [nightlife, architecture], setting: outdoor, price: 0, hours: "19:00-01:00", best: evening, kids: dull,
      why: "Drinks in front of the opera house", about: "Student bars line the streets around the floodlit Teatro Massimo Bellini." }
  - { name: San Giovanni li Cuti, is: beach, area: Seafront, at: [37.5222, 15.1108], fame: 2, minutes: 70, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "A swim off black boulders", about: "A tiny fishing harbour with a patch of volcanic sand." }
  - { name: Mount Etna, aka: [Etna cable car, Silvestri Craters], is: nature, area: Etna, at: [37.7003, 14.9990], fame: 5, minutes: 210, tags: [nature, views, adventure], setting: outdoor, price: 3, hours: "09:00-15:30", best: morning, kids: great, effort: moderate,
      why: "Craters and black ash by cable car", about: "Cabins climb to 2,500 metres, and the old Silvestri craters are a short walk from the car park.", tip: "Wind, snow or an eruption can stop the cable car. Bring warm clothes even in summer." }
eateries:
  - { name: Pasticceria Savia, area: Old Town, at: [37.5114, 15.0859], cuisine: [bakery, sicilian], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Tu-Su 08:00-21:00", kids: great, why: "Arancini and granita since 1897" }
  - { name: Osteria Antica Marina, area: Old Town, at: [37.5014, 15.0866], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Th-Tu 12:30-15:00,19:30-23:00", book: advised, why: "Fish from the stalls at its door" }
  - { name: Trattoria U Fucularu, area: Old Town, at: [37.5043, 15.0882], cuisine: [sicilian], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:30-15:00,19:30-23:00", why: "Grills and pasta alla Norma" }
  - { name: Scirocco, area: Old Town, at: [37.5019, 15.0870], cuisine: [seafood, street-food], price: 1, serves: [lunch, dinner], hours: "11:00-22:00", why: "Paper cones of fried fish" }
