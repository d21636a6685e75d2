name: San Miguel de Allende
aka: [San Miguel]
depth: short
country: MX
region: latin-america
timeZone: America/Mexico_City
at: [20.9143, -100.7438]
categories: [city]
tagline: Ochre streets under a pink spire
expect: >-
  A silver-route town at 1,900 metres, kept intact by law and filled with galleries by generations of foreign art students.
  Cobbles and slopes are hard on ankles, and fireworks go off at dawn. Governments warn against travel to southern Guanajuato state, so arrive by main roads in daylight.
highlights: [Mariachis in the Jardín at night, Studios in an old cotton mill, The painted sanctuary of Atotonilco]
bestMonths: [2, 3, 4, 10, 11, 12]
nights: [2, 4]
climate:
  highC: [23, 25, 27, 30, 31, 29, 27, 27, 26, 26, 24, 23]
  lowC: [6, 7, 9, 12, 14, 15, 14, 14, 14, 11, 8, 6]
  rainDays: [2, 1, 1, 2, 5, 9, 11, 9, 8, 4, 1, 1]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 20, accessMinutes: 7, advice: "The centre is walked. Green taxis take cash at a fare agreed beforehand; arrange the ride back from the hot springs." }
areas:
  - { name: Centro, at: [20.9143, -100.7438], stay: true, about: "Courtyard houses and churches around the Jardín." }
  - { name: El Charco, at: [20.9180, -100.7270], about: "Cactus scrub on the plateau above town." }
  - { name: Atotonilco, at: [21.0020, -100.7920], about: "A pilgrim village among thermal springs." }
hubs:
  - { name: Bajío Airport, is: airport, code: BJX, at: [20.9860, -101.4790], by: car, minutes: 95, how: "Reserve a shared shuttle to your door." }
  - { name: San Miguel bus station, is: coach, at: [20.9170, -100.7610], by: taxi, minutes: 12, how: "Coaches from Mexico City take about four hours, and taxis wait outside." }
dishes:
  - { name: enchiladas mineras, for: meal, about: "Cheese enchiladas buried in fried potato and carrot." }
  - { name: gorditas, for: snack, about: "Thick maize cakes slit open and filled with a stew." }
  - { name: churros with chocolate, for: snack, diets: [vegetarian], about: "Fried to order and dipped in a cup spiced with cinnamon." }
sights:
  - { name: Parroquia de San Miguel Arcángel, is: church, area: Centro, at: [20.9136, -100.7437], fame: 5, minutes: 30, tags: [architecture, religion], setting: indoor, price: 0, hours: "08:00-19:00", everyDay: true,
      why: "Gothic as learnt from postcards", about: "The self-taught mason Zeferino Gutiérrez added the pink front in the 1880s." }
  - { name: El Jardín, aka: [Jardín Allende], is: square, area: Centro, at: [20.9143, -100.7438], fame: 5, minutes: 45, tags: [local-life, music], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Rival mariachis under clipped trees", about: "Wedding parties pass the iron benches with giant puppets and a donkey." }
  - { name: Fábrica La Aurora, is: gallery, area: Centro, at: [20.9228, -100.7410], fame: 4, minutes: 90, tags: [art, shopping], setting: indoor, price: 0, hours: "Mo-Sa 10:00-18:00; Su 11:00-17:00",
      why: "Studios among the old looms", about: "Dozens of artists and antique dealers occupy a mill that closed in 1991." }
  - { name: Sanctuary of Atotonilco, is: church, area: Atotonilco, at: [21.0048, -100.7947], fame: 4, minutes: 50, tags: [art, religion, history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Su 13:30-17:00",
      why: "Folk baroque on every inch of wall", about: "Hidalgo took its banner of Guadalupe as his army's flag in 1810." }
  - { name: El Charco del Ingenio, is: garden, area: El Charco, at: [20.9175, -100.7275], fame: 4, minutes: 110, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-17:00", effort: moderate, best: morning,
      why: "Barrel cacti along a canyon", about: "Unshaded paths link a reservoir, a glasshouse and the ruins of a watermill." }
  - { name: El Mirador, is: viewpoint, area: Centro, at: [20.9090, -100.7375], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Domes against the evening plain", about: "Steps from the El Chorro wash-houses climb to this roadside terrace." }
  - { name: Casa de Allende, is: museum, area: Centro, at: [20.9138, -100.7444], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Home of an independence leader", about: "Family rooms sit above a reconstructed apothecary's shop." }
  - { name: Bellas Artes, aka: [Centro Cultural El Nigromante], is: gallery, area: Centro, at: [20.9155, -100.7457], fame: 3, minutes: 40, tags: [art, architecture], setting: mixed, price: 0, hours: "Tu-Sa 10:00-17:30; Su 10:00-14:00",
      why: "The mural Siqueiros walked out on", about: "An art school uses this convent cloister, with the unfinished painting in a vault at the back." }
  - { name: Mercado de Artesanías, is: market, area: Centro, at: [20.9178, -100.7412], fame: 3, minutes: 50, tags: [shopping, food], setting: mixed, price: 0, hours: "10:00-18:00", best: morning,
      why: "Three blocks of punched tin", about: "An alley of craft stalls runs downhill from the fruit and flower market." }
  - { name: La Gruta hot springs, is: spa, area: Atotonilco, at: [20.9975, -100.7865], fame: 3, minutes: 150, tags: [wellness], setting: outdoor, price: 2, hours: "We-Su 08:00-17:00", kids: great,
      why: "Wade a tunnel to a steaming dome", about: "Warm pools lie in a garden; bring your own towel." }
  - { name: La Esquina Toy Museum, is: museum, area: Centro, at: [20.9143, -100.7398], fame: 3, minutes: 50, tags: [art, local-life], setting: indoor, price: 1, hours: "We-Sa 10:00-17:00; Su 11:00-15:00", kids: great,
      why: "Fairgrounds of wood, tin and straw", about: "One collector gathered these handmade toys from all over Mexico." }
  - { name: Parque Juárez, is: park, area: Centro, at: [20.9078, -100.7430], fame: 2, minutes: 35, tags: [nature, local-life], setting: outdoor, price: 0, hours: "07:00-20:00", kids: great,
      why: "Swings and shade below the centre", about: "Painters hang their work along the paths at weekends." }
eateries:
  - { name: Café San Agustín, area: Centro, at: [20.9146, -100.7420], cuisine: [cafe, mexican], price: 2, serves: [breakfast, lunch, snack], hours: "09:00-22:00", kids: great, why: "Churros from a soap star's café" }
  - { name: Hecho en México, area: Centro, at: [20.9093, -100.7472], cuisine: [mexican], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "Enchiladas and plenty of vegetables" }
  - { name: Lavanda Café, area: Centro, at: [20.9130, -100.7460], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "Mo-Sa 08:30-15:30", why: "Chilaquiles and lavender coffee" }
  - { name: Luna Rooftop, area: Centro, at: [20.9087, -100.7455], cuisine: [tapas], price: 4, serves: [dinner, drinks], hours: "15:00-22:30", book: advised, why: "Small plates facing the lit spire" }
