name: San José
aka: [San Jose Costa Rica, Chepe]
depth: short
country: CR
region: latin-america
timeZone: America/Costa_Rica
at: [9.9345, -84.0765]
categories: [city]
tagline: Gold, jade and a coffee barons' opera
expect: >-
  Costa Rica's capital is plain and congested, but three good museums and a theatre stand within ten minutes' walk of each other.
  From May to November it rains most afternoons. Addresses go by landmarks, and the centre is best crossed by taxi after dark.
highlights: [Golden frogs in an underground vault, Lunch in the Central Market, An evening in Barrio Escalante]
bestMonths: [1, 2, 3, 4, 12]
nights: [1, 2]
climate:
  highC: [24, 25, 26, 27, 27, 26, 25, 26, 26, 26, 25, 24]
  lowC: [16, 16, 16, 17, 18, 18, 18, 17, 17, 17, 17, 16]
  rainDays: [2, 2, 2, 6, 17, 20, 18, 20, 23, 23, 13, 4]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 17, accessMinutes: 7, advice: "Walk the centre, watching for deep gutters. Official taxis are red with a yellow triangle; ask for the meter, called la maría." }
areas:
  - { name: Centro, at: [9.9335, -84.0770], stay: true, about: "Museums and markets along a pedestrian avenue." }
  - { name: Barrio Escalante, at: [9.9355, -84.0635], stay: true, about: "Suburban houses made into restaurants." }
  - { name: La Sabana, at: [9.9355, -84.1010], about: "The big park at the end of Paseo Colón." }
hubs:
  - { name: Juan Santamaría Airport, is: airport, code: SJO, at: [9.9980, -84.2040], by: taxi, minutes: 40, how: "Orange airport taxis are metered, and the rush hour can double the time." }
dishes:
  - { name: gallo pinto, for: meal, diets: [vegetarian], about: "Breakfast rice and beans fried with coriander and sweet pepper." }
  - { name: a casado, for: meal, about: "A set plate of meat or fish with rice, beans, plantain and salad." }
  - { name: chifrijo, for: snack, about: "A bar bowl of fried pork, beans and chopped tomato." }
sights:
  - { name: National Theatre, aka: [Teatro Nacional de Costa Rica], is: landmark, area: Centro, at: [9.9331, -84.0772], fame: 5, minutes: 55, tags: [architecture, art, music], setting: indoor, price: 2, hours: "09:00-16:00", book: advised,
      why: "Marble and gilt from the coffee boom", about: "Actors lead visits to the house of 1897, parts of which may be shut for rehearsal or repair.", tip: "A closure for rewiring has been announced, so confirm that tours are running." }
  - { name: Pre-Columbian Gold Museum, is: museum, area: Centro, at: [9.9335, -84.0766], fame: 5, minutes: 80, tags: [history, art], setting: indoor, price: 2, hours: "09:15-16:30",
      why: "Frogs, bats and shamans cast in gold", about: "The central bank keeps some 1,600 pieces beneath the Plaza de la Cultura." }
  - { name: National Museum, aka: [Museo Nacional de Costa Rica], is: museum, area: Centro, at: [9.9327, -84.0715], fame: 4, minutes: 90, tags: [history, nature], setting: mixed, price: 2, hours: "Tu-Sa 08:30-16:30; Su 09:00-16:30", kids: great,
      why: "Butterflies in a bullet-pocked fort", about: "The army was abolished here in 1948, and ancient stone spheres now sit in the yard." }
  - { name: Jade Museum, aka: [Museo del Jade], is: museum, area: Centro, at: [9.9331, -84.0728], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Five floors of green axe gods", about: "Backlit pendants are mixed with pottery and a mock dig for children." }
  - { name: Central Market, aka: [Mercado Central], is: market, area: Centro, at: [9.9346, -84.0820], fame: 4, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 07:00-17:30", best: morning,
      why: "Herb cures and cloth coffee filters", about: "Its narrow aisles have filled one city block since 1880." }
  - { name: Barrio Amón, is: quarter, area: Centro, at: [9.9380, -84.0755], fame: 3, minutes: 50, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Planters' villas with tiled walls", about: "Victorian and mock-Moorish houses survive north of Parque Morazán." }
  - { name: Museum of Costa Rican Art, is: gallery, area: La Sabana, at: [9.9354, -84.0988], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 09:00-16:00",
      why: "Paintings in the old air terminal", about: "A gilded relief of national history wraps the former diplomatic lounge." }
  - { name: La Sabana Park, is: park, area: La Sabana, at: [9.9355, -84.1030], fame: 3, minutes: 55, tags: [nature, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Football where the runway was", about: "Sunday brings kites and picnics around the lake." }
  - { name: Calle 33, is: nightlife, area: Barrio Escalante, at: [9.9350, -84.0630], fame: 3, minutes: 90, tags: [nightlife, food], setting: mixed, price: 0, hours: "17:00-23:30", best: evening,
      why: "Local brews on a walkable street", about: "Taprooms and terraces run north from the railway line." }
  - { name: Children's Museum, aka: [Museo de los Niños], is: museum, area: Centro, at: [9.9411, -84.0803], fame: 2, minutes: 120, tags: [science], setting: indoor, price: 1, hours: "We-Su 09:30-16:30", kids: great,
      why: "Hands-on science in a yellow prison", about: "Arrive by taxi, as the streets below it are rough." }
  - { name: Metropolitan Cathedral, is: church, area: Centro, at: [9.9327, -84.0790], fame: 2, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "07:00-17:30", everyDay: true,
      why: "Patterned tiles and a quiet pew", about: "The columned front faces the bandstand of Parque Central." }
  - { name: Parque Nacional, is: park, area: Centro, at: [9.9349, -84.0705], fame: 2, minutes: 25, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Five republics chase off an invader", about: "The bronze among the trees marks the defeat of William Walker." }
eateries:
  - { name: Soda Tapia, area: La Sabana, at: [9.9340, -84.0980], cuisine: [costa-rican], price: 1, serves: [breakfast, lunch, dinner], hours: "07:00-22:00", why: "Tick your order on a paper slip" }
  - { name: Restaurante Grano de Oro, area: La Sabana, at: [9.9340, -84.0935], cuisine: [french, costa-rican], price: 4, serves: [breakfast, lunch, dinner], hours: "07:00-21:30", book: advised, why: "A mansion patio and coffee cream pie" }
  - { name: La Esquina de Buenos Aires, area: Centro, at: [9.9308, -84.0735], cuisine: [argentine], price: 3, serves: [lunch, dinner], hours: "12:30-22:00", book: advised, why: "Steaks behind La Soledad church" }
  - { name: Tin Jo, area: Centro, at: [9.9300, -84.0738], cuisine: [asian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Su 12:00-15:00,18:00-21:00", why: "Curries and noodles since 1972" }
