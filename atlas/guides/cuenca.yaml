name: Cuenca
aka: [Santa Ana de los Ríos de Cuenca, Cuenca Ecuador]
depth: short
country: EC
region: latin-america
timeZone: America/Guayaquil
at: [-2.8974, -79.0045]
categories: [city, hidden-gems]
tagline: Blue domes and straw hats
expect: >-
  Ecuador's calmest city stands at 2,550 metres on a bluff above a fast, clean river, and makes many of the hats the world credits to Panama.
  The centre is level and walkable, and much of it shuts on Sundays. Fly in if you can, as governments warn against the coastal provinces on the Guayaquil road.
highlights: [The roof of the New Cathedral, Inca terraces at Pumapungo, Moorland lakes in Cajas]
bestMonths: [6, 7, 8, 9, 10, 11]
nights: [2, 3]
climate:
  highC: [23, 22, 22, 22, 21, 20, 20, 20, 21, 22, 23, 23]
  lowC: [11, 11, 11, 11, 10, 9, 9, 9, 9, 10, 10, 10]
  rainDays: [11, 13, 16, 15, 12, 8, 6, 5, 8, 12, 10, 11]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 22, accessMinutes: 6, advice: "Yellow taxis use meters and cost a few dollars. A tram joins the airport, the bus terminal and the centre." }
areas:
  - { name: Centro, at: [-2.8975, -79.0045], stay: true, about: "Cobbled blocks around Parque Calderón." }
  - { name: El Barranco, at: [-2.9040, -79.0010], stay: true, about: "Calle Larga and the river bank below." }
  - { name: Turi, at: [-2.9230, -79.0100], about: "The hills on the south side." }
  - { name: Rayoloma, at: [-2.8960, -78.9590], about: "A ridge above the motorway east of town." }
  - { name: Cajas, at: [-2.7840, -79.2220], about: "High, cold moor on the continental divide." }
hubs:
  - { name: Mariscal Lamar Airport, is: airport, code: CUE, at: [-2.8890, -78.9870], by: taxi, minutes: 12, how: "The terminal is only two kilometres from the main square." }
dishes:
  - { name: mote pillo, for: meal, about: "Hominy scrambled with egg, onion and achiote." }
  - { name: cuy asado, for: meal, about: "Guinea pig turned on a pole, usually ordered ahead." }
  - { name: humitas, for: snack, about: "Fresh maize and cheese steamed in the husk." }
sights:
  - { name: New Cathedral, aka: [New Cathedral of Cuenca], is: church, area: Centro, at: [-2.8974, -79.0053], fame: 5, minutes: 60, tags: [architecture, religion, views], setting: mixed, price: 1, hours: "Mo-Sa 09:00-16:00; Su 12:00-15:30", effort: moderate,
      why: "Climb to the sky-blue domes", about: "The towers were left short when the foundations proved too weak." }
  - { name: Pumapungo, is: museum, area: El Barranco, at: [-2.9062, -78.9968], fame: 5, minutes: 120, tags: [history, nature], setting: mixed, price: 0, hours: "Tu-Fr 09:00-17:00; Sa-Su 10:00-16:00", kids: great,
      why: "Shrunken heads, llamas and Inca walls", about: "Halls on Ecuador's peoples open onto the remains of Tomebamba." }
  - { name: Laguna Toreadora, is: hike, area: Cajas, at: [-2.7840, -79.2220], fame: 5, minutes: 160, tags: [nature, views], setting: outdoor, price: 0, hours: "08:00-16:00", best: morning, effort: hard,
      why: "A Cajas lake circuit at 3,900 metres", about: "Register at the national park's visitor centre and keep to the path, since fog falls fast." }
  - { name: Tomebamba riverside, is: park, area: El Barranco, at: [-2.9025, -79.0045], fame: 4, minutes: 50, tags: [nature, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Houses hanging over the water", about: "Willows line the walk to a bridge broken by the flood of 1950." }
  - { name: Flower Market, aka: [Plaza de las Flores], is: market, area: Centro, at: [-2.8979, -79.0060], fame: 4, minutes: 20, tags: [local-life], setting: outdoor, price: 0, hours: "08:00-17:00", best: morning,
      why: "Roses at a convent door", about: "The Carmelites sell a pink herbal tonic through a hatch." }
  - { name: Old Cathedral, aka: [El Sagrario], is: museum, area: Centro, at: [-2.8977, -79.0037], fame: 3, minutes: 30, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Fr 09:00-17:00; Sa-Su 10:00-13:00",
      why: "A life-size Last Supper", about: "It was begun in 1557 with stones taken from the Inca town." }
  - { name: Mercado 10 de Agosto, is: market, area: Centro, at: [-2.9000, -79.0075], fame: 3, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-17:00", best: morning,
      why: "Roast pigs and herb healers", about: "On Tuesdays and Fridays women beat away bad luck with bundles of rue." }
  - { name: Homero Ortega hat factory, is: museum, area: Centro, at: [-2.8905, -78.9925], fame: 4, minutes: 50, tags: [shopping, history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-12:00,14:30-17:00; Sa 09:00-12:00",
      why: "How a Panama gets its shape", about: "Village-woven hoods are bleached, pressed and trimmed behind the bus terminal." }
  - { name: Mirador de Turi, is: viewpoint, area: Turi, at: [-2.9225, -79.0103], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A basin full of red roofs", about: "The terrace lies in front of a small white church." }
  - { name: Amaru Biopark, is: zoo, area: Rayoloma, at: [-2.8960, -78.9570], fame: 3, minutes: 150, tags: [animals], setting: outdoor, price: 1, hours: "09:00-16:30", kids: great, effort: hard,
      why: "Spectacled bears on a steep hillside", about: "Rescued animals live along two kilometres of rough dirt trail." }
  - { name: Museum of Modern Art, is: gallery, area: Centro, at: [-2.8962, -79.0115], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 0, hours: "Tu-Fr 09:00-17:00; Sa 10:00-13:00",
      why: "Art in a former temperance house", about: "Small cells around quiet patios hold changing shows." }
  - { name: Calle Larga, is: nightlife, area: El Barranco, at: [-2.9022, -79.0030], fame: 2, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "We-Sa 19:00-24:00", best: evening, kids: no,
      why: "Student bars along the bluff", about: "Brewpubs and salsa rooms cluster near the top of the main stairs." }
eateries:
  - { name: Tiesto's, area: El Barranco, at: [-2.9015, -79.0010], cuisine: [ecuadorian], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:30-15:00,18:30-22:00", book: advised, why: "Sizzling clay pans to share" }
  - { name: Raymipampa, area: Centro, at: [-2.8970, -79.0050], cuisine: [ecuadorian], price: 1, serves: [breakfast, lunch, dinner], hours: "09:30-21:00", why: "Locro under the cathedral arcade" }
  - { name: Café Ñucallacta, area: Centro, at: [-2.9010, -79.0030], cuisine: [cafe], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "Mo-Sa 08:30-17:00", why: "House-roasted coffee and burritos" }
  - { name: El Jardín, area: El Barranco, at: [-2.9018, -79.0045], cuisine: [international], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-15:00,18:30-22:00", why: "River views from the Hotel Victoria" }
