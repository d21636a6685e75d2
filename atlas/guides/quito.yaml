name: Quito
aka: [San Francisco de Quito]
depth: short
country: EC
region: latin-america
timeZone: America/Guayaquil
at: [-0.2202, -78.5122]
categories: [city]
tagline: Gilded churches high on the equator
expect: >-
  Quito is a long, thin city at 2,850 metres with one of the largest colonial centres in the Americas.
  Mornings are bright and afternoons often wet, and the hills leave newcomers breathless. Robbery is common after dark, and governments warn against parts of Ecuador's coast and northern border.
highlights: [The gold nave of La Compañía, Ladders up the Basílica's towers, A foot in each hemisphere]
bestMonths: [6, 7, 8, 9, 12]
nights: [2, 4]
climate:
  highC: [20, 20, 20, 20, 21, 21, 21, 22, 22, 21, 20, 20]
  lowC: [10, 10, 10, 10, 10, 9, 9, 9, 9, 9, 9, 10]
  rainDays: [10, 11, 15, 15, 13, 7, 5, 5, 10, 14, 11, 11]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 19, accessMinutes: 8, advice: "The metro runs north from San Francisco in the old town. For hilltops and evenings, order a car by app or through your hotel." }
areas:
  - { name: Old Town, aka: [Centro Histórico], at: [-0.2205, -78.5125], stay: true, about: "Monasteries and steep whitewashed streets." }
  - { name: La Floresta, aka: [La Mariscal], at: [-0.2040, -78.4860], stay: true, about: "Restaurants, museums and parks in the newer city." }
  - { name: Pichincha slopes, at: [-0.1920, -78.5190], about: "The flank of the volcano west of town." }
  - { name: San Antonio, at: [-0.0020, -78.4550], about: "A dry suburb on the equator." }
hubs:
  - { name: Mariscal Sucre Airport, is: airport, code: UIO, at: [-0.1240, -78.3600], by: taxi, minutes: 55, how: "The taxi desk in arrivals quotes a fare for each district." }
dishes:
  - { name: locro de papa, for: meal, diets: [vegetarian], about: "Thick potato soup with fresh cheese and avocado." }
  - { name: hornado, for: meal, about: "Whole roast pig, served with hominy and potato cakes." }
  - { name: canelazo, for: drink, about: "Hot cane spirit with cinnamon and naranjilla." }
sights:
  - { name: La Compañía, aka: [Iglesia de la Compañía de Jesús], is: church, area: Old Town, at: [-0.2210, -78.5138], fame: 5, minutes: 45, tags: [religion, art, architecture], setting: indoor, price: 1, hours: "Mo-Sa 09:30-16:00; Su 12:30-16:00",
      why: "Gold leaf from floor to vault", about: "The Jesuits spent 160 years on it and wove Moorish patterns into the pillars." }
  - { name: Basílica del Voto Nacional, is: church, area: Old Town, at: [-0.2148, -78.5073], fame: 5, minutes: 75, tags: [architecture, views], setting: mixed, price: 1, hours: "09:00-16:30", effort: moderate,
      why: "Tortoise gargoyles and dizzy stairs", about: "A plank walk above the nave leads to open steps up the spire." }
  - { name: Mitad del Mundo, aka: [Ciudad Mitad del Mundo], is: landmark, area: San Antonio, at: [-0.0022, -78.4558], fame: 5, minutes: 90, tags: [science, history], setting: mixed, price: 1, hours: "09:00-17:30", kids: great, everyDay: true,
      why: "The equator, give or take 240 metres", about: "A stone tower and yellow line honour the French survey of 1736." }
  - { name: San Francisco Church and Convent, is: church, area: Old Town, at: [-0.2203, -78.5155], fame: 4, minutes: 65, tags: [religion, art, history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-17:00; Su 09:00-13:00",
      why: "Palm cloisters and a winged Virgin", about: "The museum ticket admits you to the choir loft and its inlaid ceiling." }
  - { name: Plaza Grande, aka: [Plaza de la Independencia], is: square, area: Old Town, at: [-0.2201, -78.5121], fame: 4, minutes: 30, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Shoeshiners at the president's door", about: "Pensioners argue politics between the cathedral and Carondelet Palace." }
  - { name: TelefériQo, is: ride, area: Pichincha slopes, at: [-0.1922, -78.5192], fame: 4, minutes: 140, tags: [views, nature], setting: outdoor, price: 1, hours: "09:30-17:00", best: morning, effort: moderate,
      why: "A gondola to nearly 4,000 metres", about: "Cotopaxi shows on clear mornings from the grassland at the top.", tip: "Save it until you have slept a night or two at altitude." }
  - { name: Capilla del Hombre, is: gallery, area: La Floresta, at: [-0.1903, -78.4690], fame: 4, minutes: 110, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 10:00-16:30",
      why: "Guayasamín's huge grieving hands", about: "The visit includes the painter's house and studio above his memorial hall." }
  - { name: El Panecillo, is: viewpoint, area: Old Town, at: [-0.2287, -78.5186], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "An aluminium Virgin on a dragon", about: "Her balcony looks straight down on the tiled roofs.", tip: "Take a taxi both ways, however near it looks; the stairs are known for muggings." }
  - { name: Casa del Alabado, is: museum, area: Old Town, at: [-0.2213, -78.5160], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 1, hours: "We-Su 09:30-17:00",
      why: "Ancient figures shown as sculpture", about: "A house of 1671 displays Valdivia stone and Jama-Coaque clay." }
  - { name: Intiñan Museum, is: museum, area: San Antonio, at: [0.0000, -78.4545], fame: 3, minutes: 60, tags: [local-life, history], setting: outdoor, price: 1, hours: "09:30-16:30", kids: great,
      why: "Balance an egg on a nail", about: "The equator demonstrations are conjuring more than physics, and good fun." }
  - { name: Quito Botanical Garden, is: garden, area: La Floresta, at: [-0.1865, -78.4855], fame: 3, minutes: 70, tags: [nature], setting: mixed, price: 1, hours: "10:00-15:30",
      why: "Cloud-forest orchids and bonsai", about: "Hummingbirds visit this enclosure inside La Carolina park." }
  - { name: Mercado Central, is: market, area: Old Town, at: [-0.2198, -78.5068], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "07:30-15:00", best: morning,
      why: "Fried corvina and blackberry juice", about: "Lunch counters outnumber the fruit and herb stalls." }
  - { name: La Ronda, is: quarter, area: Old Town, at: [-0.2247, -78.5140], fame: 3, minutes: 60, tags: [music, nightlife], setting: outdoor, price: 0, hours: "Th-Sa 17:00-22:30", best: evening,
      why: "Hot toddies on a poets' lane", about: "The curved street wakes up at the end of the week; leave by taxi." }
eateries:
  - { name: Hasta la Vuelta Señor, area: Old Town, at: [-0.2194, -78.5115], cuisine: [ecuadorian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-20:30; Su 12:00-16:00", why: "Goat stew in the archbishop's palace" }
  - { name: Heladería San Agustín, area: Old Town, at: [-0.2197, -78.5097], cuisine: [ecuadorian, ice-cream], price: 2, serves: [lunch, snack], hours: "10:30-15:30", kids: great, why: "Sorbets spun in copper since 1858" }
  - { name: Café Mosaico, area: Old Town, at: [-0.2180, -78.5025], cuisine: [ecuadorian, greek], price: 2, serves: [dinner, drinks], diets: [vegetarian], hours: "16:00-22:00", why: "A terrace above the floodlit domes" }
  - { name: Zazu, area: La Floresta, at: [-0.1915, -78.4830], cuisine: [ecuadorian], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 13:00-15:00,19:00-22:00", book: advised, why: "Smart ceviches by a tower of wine" }
