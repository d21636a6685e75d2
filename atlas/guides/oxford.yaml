name: Oxford
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [51.7530, -1.2565]
categories: [city]
tagline: Quads, libraries and river meadows
expect: "The university is scattered through the town in more than thirty walled colleges, each with its own fee and short visiting hours. They close without much notice for exams and ceremonies, so check on the day. The museums are free and excellent, and the pavements are at their fullest in July."
highlights: [Radcliffe Square from St Mary's tower, The crammed cases of the Pitt Rivers, Punting from Magdalen Bridge]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 3]
climate:
  highC: [8, 9, 11, 14, 18, 21, 23, 23, 19, 15, 11, 8]
  lowC: [2, 2, 4, 5, 8, 11, 13, 13, 11, 8, 5, 3]
  rainDays: [12, 9, 9, 9, 9, 8, 8, 9, 8, 11, 12, 12]
closingDays: Dec 24-Dec 26 off
transport: { mode: bus, kmh: 14, accessMinutes: 11, advice: "All the sights are walkable. Driving in is discouraged and charged for, so use the train, a coach or the park-and-ride." }
areas:
  - { name: City centre, at: [51.7525, -1.2545], stay: true, about: "The old colleges on either side of the High." }
  - { name: Jericho and the Parks, at: [51.7590, -1.2610], stay: true, about: "Museums, Victorian terraces and meadows to the north." }
hubs:
  - { name: Oxford station, is: station, at: [51.7535, -1.2700], by: walk, minutes: 15, how: "Trains take an hour from Paddington or a little more from Marylebone." }
  - { name: Heathrow Airport, is: airport, code: LHR, at: [51.4710, -0.4530], by: bus, minutes: 100, how: "The Airline coach runs day and night to Gloucester Green." }
dishes:
  - { name: Oxford sausages, for: meal, about: "Pork, traditionally with veal, seasoned with lemon and sage." }
  - { name: a cream tea, for: snack, diets: [vegetarian], about: "Scones with jam and clotted cream." }
  - { name: Pimm's, for: drink, about: "A gin cup with fruit and mint, taken on punts." }
sights:
  - { name: Bodleian Library, aka: [Divinity School], is: landmark, area: City centre, at: [51.7542, -1.2543], fame: 5, minutes: 70, tags: [history, architecture], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Su 11:00-16:00", book: advised, kids: dull,
      why: "A reading room of 1488", about: "Only guided tours, for ages eleven and up, go above the vaulted Divinity School." }
  - { name: Christ Church, is: landmark, area: City centre, at: [51.7495, -1.2555], fame: 5, minutes: 85, tags: [history, architecture], setting: mixed, price: 3, hours: "Mo-Sa 10:00-16:30; Su 14:00-16:30", book: required,
      why: "The dining hall behind Hogwarts", about: "Wolsey's college has a cathedral for its chapel; the hall shuts over lunch in term." }
  - { name: Radcliffe Square, aka: [Radcliffe Camera, Bridge of Sighs], is: square, area: City centre, at: [51.7534, -1.2540], fame: 5, minutes: 25, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The round library at the heart of it", about: "Gibbs's dome is a few steps from the Sheldonian and Hertford's covered bridge." }
  - { name: Ashmolean Museum, is: museum, area: City centre, at: [51.7553, -1.2600], fame: 4, minutes: 120, tags: [art, history], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "The Alfred Jewel and Uccello's hunt", about: "Britain's first public museum spans Egypt to the Pre-Raphaelites." }
  - { name: Natural History and Pitt Rivers museums, aka: [Pitt Rivers Museum], is: museum, area: Jericho and the Parks, at: [51.7586, -1.2557], fame: 4, minutes: 120, tags: [science, history], setting: indoor, price: 0, hours: "10:00-17:00; Mo 12:00-17:00", kids: great,
      why: "A dodo, then half a million objects", about: "A door behind the dinosaurs opens on a dim hall of masks, charms and canoes." }
  - { name: Magdalen College, is: landmark, area: City centre, at: [51.7518, -1.2472], fame: 4, minutes: 70, tags: [architecture, nature], setting: mixed, price: 2, hours: "10:00-16:00; Dec 22-Jan 2 off",
      why: "Cloisters and a private deer park", about: "Addison's Walk loops round a water meadow behind the tower." }
  - { name: University Church tower, aka: [University Church of St Mary the Virgin], is: viewpoint, area: City centre, at: [51.7528, -1.2537], fame: 4, minutes: 35, tags: [views], setting: mixed, price: 1, hours: "09:30-17:00; Su 12:00-17:00", effort: moderate,
      why: "The spires at eye level", about: "The 127 steps are barred to children under eight." }
  - { name: New College, is: landmark, area: City centre, at: [51.7543, -1.2515], fame: 3, minutes: 50, tags: [architecture], setting: mixed, price: 2, hours: "Tu-Su 13:30-16:00; Apr-Sep 10:30-17:00",
      why: "A garden inside the town wall", about: "New in 1379, it set the pattern for later quadrangles." }
  - { name: Covered Market, is: market, area: City centre, at: [51.7526, -1.2566], fame: 3, minutes: 35, tags: [food, shopping], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Su 10:00-16:00", best: morning,
      why: "Cheese, hats and warm cookies", about: "The avenues were roofed in 1774 to clear stalls off the streets." }
  - { name: Punting on the Cherwell, is: boat, area: City centre, at: [51.7513, -1.2463], fame: 4, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 2, hours: "Mar-Oct 10:00-17:30", kids: great,
      why: "Pole yourself past the meadows", about: "The boathouse under Magdalen Bridge also has pedalos and chauffeurs." }
  - { name: Oxford Botanic Garden, is: garden, area: City centre, at: [51.7512, -1.2480], fame: 3, minutes: 55, tags: [nature], setting: mixed, price: 1, hours: "10:00-16:00",
      why: "Walled beds planted since 1621", about: "Small glasshouses stand along the river." }
  - { name: Port Meadow, is: nature, area: Jericho and the Parks, at: [51.7650, -1.2750], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Ponies on a never-ploughed common", about: "The Thames path crosses a flood plain that turns to a lake in winter." }
eateries:
  - { name: Turf Tavern, area: City centre, at: [51.7547, -1.2529], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-21:00",
      why: "A low pub down a hidden passage" }
  - { name: Quod, area: City centre, at: [51.7524, -1.2530], cuisine: [european], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00",
      why: "A brasserie in an old bank on the High" }
  - { name: Edamamé, area: City centre, at: [51.7552, -1.2515], cuisine: [japanese], price: 1, serves: [lunch], diets: [vegetarian], hours: "Th-Sa 11:30-14:30",
      why: "Japanese home cooking, shared tables" }
  - { name: Gees, area: Jericho and the Parks, at: [51.7645, -1.2608], cuisine: [mediterranean], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", book: advised,
      why: "Dinner in a Victorian glasshouse" }
  - { name: George & Danver, area: City centre, at: [51.7505, -1.2572], cuisine: [ice-cream, cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-23:00", kids: great,
      why: "Late ice cream opposite Tom Tower" }
