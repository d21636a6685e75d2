name: Seville
aka: [Sevilla, Séville, Siviglia]
depth: full
country: ES
region: europe
timeZone: Europe/Madrid
at: [37.3878, -5.9930]
categories: [city]
tagline: Orange trees, patios and flamenco
expect: >-
  Seville has a large, flat old town of whitewashed lanes, with palaces hidden behind plain doors and a bar on most corners.
  Lunch is at two and dinner after nine.
  July and August often pass 40°C, which leaves only the morning and the night for walking.
  Rooms cost double in Holy Week and during the April Fair, and the Alcázar sells out days ahead for much of the year.
highlights:
  - Tiled courts and gardens in the Alcázar
  - The ramps of the Giralda
  - Flamenco close enough to feel the floor shake
  - Tapas chalked up on a wooden bar
  - Plaza de España in low sun
bestMonths: [3, 4, 5, 10, 11]
nights: [3, 4]
climate:
  highC: [16, 18, 22, 24, 28, 33, 36, 36, 32, 26, 20, 17]
  lowC: [6, 7, 9, 11, 15, 18, 20, 21, 18, 15, 10, 7]
  rainDays: [6, 6, 5, 6, 4, 1, 0, 0, 3, 6, 6, 7]
closingDays: Jan 1,Jan 6,Dec 25 off
transport:
  mode: bus
  kmh: 14
  accessMinutes: 11
  advice: >-
    Most of the old town is too narrow for anything but walking. Buses C3 and C4 circle its edge, and a short tram line runs
    from the centre towards San Bernardo. Taxis are inexpensive and worth it in the afternoon heat.
areas:
  - { name: Santa Cruz, at: [37.3858, -5.9905], stay: true,
      about: "The former Jewish quarter beside the cathedral, with small hotels built round patios." }
  - { name: El Arenal, at: [37.3855, -5.9975], stay: true,
      about: "The old dockside between the cathedral and the bullring." }
  - { name: Centro, aka: [Alfalfa], at: [37.3920, -5.9930], stay: true,
      about: "Shopping streets shaded by awnings, and squares that fill at dusk." }
  - { name: Triana, at: [37.3845, -6.0035], stay: true,
      about: "The potters' and sailors' district across the river." }
  - { name: Macarena, aka: [Alameda, Feria], at: [37.4000, -5.9915],
      about: "The lived-in north of the old town, with convents and cheaper bars." }
  - { name: María Luisa, at: [37.3765, -5.9885],
      about: "Parkland and pavilions left by the exposition of 1929." }
  - { name: La Cartuja, at: [37.3990, -6.0060],
      about: "The spread-out site of Expo 92, with little shade." }
hubs:
  - { name: Seville Airport, aka: [San Pablo Airport], is: airport, code: SVQ, at: [37.4237, -5.9003], by: bus, minutes: 50,
      how: "The EA bus calls at Santa Justa station and the Torre del Oro, and taxis charge a fixed fare." }
  - { name: Santa Justa station, aka: [Sevilla Santa Justa], is: station, at: [37.3918, -5.9755], by: bus, minutes: 25,
      how: "Bus 32 heads for the centre, or allow half an hour on foot to the cathedral." }
  - { name: Plaza de Armas bus station, is: coach, at: [37.3917, -6.0038], by: walk, minutes: 18,
      how: "Coaches from Portugal stop by the river, a level walk west of Plaza Nueva." }
dishes:
  - { name: espinacas con garbanzos, for: meal, diets: [vegetarian, vegan], about: "Spinach and chickpeas cooked down with cumin and fried bread." }
  - { name: salmorejo, for: meal, about: "A thick, cold cream of tomato and bread, scattered with ham and egg." }
  - { name: carrillada, for: meal, about: "Pork cheek braised in wine until a spoon will cut it." }
  - { name: cazón en adobo, for: snack, about: "Cubes of dogfish soaked in vinegar and spice, then fried." }
  - { name: a montadito de pringá, for: snack, about: "A toasted roll filled with the mashed meats from the stew pot." }
  - { name: manzanilla, for: drink, about: "Very dry, slightly salty sherry from the mouth of the river." }
sights:
  - { name: Royal Alcázar, aka: [Real Alcázar, Alcázar of Seville], is: palace, area: Santa Cruz, at: [37.3848, -5.9921], fame: 5, minutes: 165, tags: [history, architecture, nature], setting: mixed, price: 2, hours: "09:30-17:00; Apr-Sep 09:30-19:00", best: morning, book: required,
      why: "A Christian king's Moorish palace", about: "Craftsmen from Granada and Toledo built Pedro I's courts in the 1360s, and the gardens run on for seven hectares.", tip: "Tickets carry your name, so bring the passport you booked with." }
  - { name: Seville Cathedral and Giralda, aka: [Seville Cathedral, Catedral de Sevilla, Giralda], is: church, area: Santa Cruz, at: [37.3860, -5.9926], fame: 5, minutes: 110, tags: [religion, architecture, views], setting: indoor, price: 2, hours: "Mo-Sa 11:00-18:00; Su 14:30-18:00", effort: moderate, book: advised,
      why: "The largest Gothic church of all", about: "Columbus's tomb and a vast gilt altarpiece lie below a minaret climbed by ramps instead of stairs." }
  - { name: Plaza de España, is: square, area: María Luisa, at: [37.3772, -5.9869], fame: 5, minutes: 55, tags: [architecture, history], setting: outdoor, price: 0, hours: "08:00-22:00", best: sunset, kids: great, everyDay: true,
      why: "A tiled crescent with its own canal", about: "The centrepiece of the 1929 exposition has rowing boats and a ceramic alcove for the provinces of Spain, one by one." }
  - { name: Santa Cruz lanes, aka: [Barrio de Santa Cruz, Judería], is: quarter, area: Santa Cruz, at: [37.3850, -5.9897], fame: 4, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Alleys too narrow for the sun", about: "Callejón del Agua and its neighbours twist between small squares planted with bitter oranges." }
  - { name: Setas de Sevilla, aka: [Metropol Parasol, Las Setas], is: viewpoint, area: Centro, at: [37.3933, -5.9918], fame: 4, minutes: 55, tags: [views, architecture], setting: outdoor, price: 2, hours: "09:30-23:30", best: sunset,
      why: "A walkway over timber mushrooms", about: "A waffle-like canopy of 2011 lifts a winding path just above the church towers' shoulders." }
  - { name: Casa de Pilatos, is: palace, area: Centro, at: [37.3901, -5.9872], fame: 4, minutes: 70, tags: [architecture, art], setting: mixed, price: 2, hours: "09:00-18:00",
      why: "Lustre tiles and Roman statues", about: "The Medinaceli family's house mixes Mudéjar plaster with Renaissance marble, and rarely has a queue." }
  - { name: Flamenco at Casa de la Memoria, aka: [Casa de la Memoria], is: show, area: Centro, at: [37.3923, -5.9937], fame: 4, minutes: 70, tags: [music], setting: indoor, price: 2, hours: "18:00-19:10,19:30-20:40", book: required,
      why: "Four performers and no microphones", about: "An hour of song, guitar and dance in a small covered patio on Calle Cuna." }
  - { name: María Luisa Park, aka: [Parque de María Luisa], is: park, area: María Luisa, at: [37.3750, -5.9890], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "08:00-22:00", kids: great, everyDay: true,
      why: "Deep shade and frog fountains", about: "Palace grounds given to the city, with pools, parakeets and pedal carts for hire." }
  - { name: Triana riverfront, aka: [Calle Betis, Triana], is: quarter, area: Triana, at: [37.3843, -6.0015], fame: 4, minutes: 55, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The skyline from the other bank", about: "Cross the iron bridge to a row of coloured houses and the lanes round Santa Ana church." }
  - { name: Triana Market, aka: [Mercado de Triana], is: market, area: Triana, at: [37.3857, -6.0035], fame: 3, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 09:00-14:30", best: morning,
      why: "Hams and olives under tiled signs", about: "The neighbourhood's food hall sits on the remains of the Inquisition's castle." }
  - { name: Torre del Oro, aka: [Tower of Gold], is: landmark, area: El Arenal, at: [37.3824, -5.9964], fame: 4, minutes: 35, tags: [history, views], setting: mixed, price: 1, hours: "Mo-Fr 09:30-18:45; Sa,Su 10:30-18:45", effort: moderate,
      why: "The Almohad watchtower of the port", about: "A twelve-sided tower from about 1220 with a small naval museum and a roof terrace." }
  - { name: Maestranza bullring, aka: [Plaza de Toros de la Real Maestranza], is: stadium, area: El Arenal, at: [37.3858, -5.9990], fame: 3, minutes: 55, tags: [history, architecture], setting: mixed, price: 2, hours: "09:30-19:00",
      why: "Ochre sand inside a baroque arcade", about: "The visit covers the ring, the chapel and a costume museum.", tip: "Bullfights are still held from spring to autumn, and on those days visits end by 15:00." }
  - { name: Palacio de las Dueñas, aka: [Las Dueñas], is: palace, area: Centro, at: [37.3948, -5.9893], fame: 3, minutes: 70, tags: [history, art, nature], setting: mixed, price: 2, hours: "10:00-18:00",
      why: "The Duchess of Alba's home", about: "Family photographs sit among old masters, around the lemon garden of the poet Machado's childhood." }
  - { name: Museum of Fine Arts, aka: [Museo de Bellas Artes de Sevilla], is: gallery, area: Centro, at: [37.3927, -5.9999], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 09:00-21:00; Su 09:00-15:00; Aug Tu-Su 09:00-15:00", kids: dull,
      why: "Murillo and Zurbarán in a convent", about: "The painters of Seville's golden age hang round three cloisters and in a domed church." }
  - { name: Church of El Salvador, aka: [Iglesia del Salvador], is: church, area: Centro, at: [37.3900, -5.9929], fame: 3, minutes: 35, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 10:30-17:30",
      why: "Towering baroque altars", about: "A pink church on the site of the city's first great mosque, facing a square of beer drinkers." }
  - { name: Archive of the Indies, aka: [Archivo General de Indias, General Archive of the Indies], is: museum, area: Santa Cruz, at: [37.3847, -5.9932], fame: 3, minutes: 35, tags: [history, architecture], setting: indoor, price: 0, hours: "Tu-Sa 09:30-16:30; Su 10:00-13:30", kids: dull,
      why: "The paperwork of an empire", about: "The merchants' exchange has vaulted galleries of mahogany shelving and small shows of documents." }
  - { name: Hospital de la Caridad, is: church, area: El Arenal, at: [37.3839, -5.9956], fame: 3, minutes: 45, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Fr 10:30-18:00; Sa,Su 14:00-18:00", kids: dull,
      why: "Valdés Leal's grim reminders of death", about: "A repentant nobleman endowed this almshouse and hired the best painters in town for its chapel." }
  - { name: Hospital de los Venerables, is: landmark, area: Santa Cruz, at: [37.3853, -5.9902], fame: 2, minutes: 40, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Sa 10:00-18:00; Su 10:00-14:00; Jul-Aug Tu-Su 10:00-14:00",
      why: "A sunken patio and a frescoed church", about: "A 17th-century home for old priests, with a trick-perspective ceiling in the sacristy." }
  - { name: Basilica of La Macarena, aka: [Basílica de la Macarena], is: church, area: Macarena, at: [37.4025, -5.9893], fame: 3, minutes: 45, tags: [religion, local-life], setting: indoor, price: 0, hours: "09:30-13:30,18:00-20:30",
      why: "The weeping Virgin of Holy Week", about: "The city's best-loved image stands beside a stretch of Almohad wall, with her silver float in a paid museum." }
  - { name: Palace of the Countess of Lebrija, aka: [Palacio de Lebrija], is: palace, area: Centro, at: [37.3922, -5.9936], fame: 3, minutes: 50, tags: [history, art], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "A house floored with Roman mosaics", about: "The countess rebuilt her rooms to fit the pavements that she bought from Italica." }
  - { name: Flamenco Dance Museum, aka: [Museo del Baile Flamenco], is: museum, area: Centro, at: [37.3886, -5.9911], fame: 2, minutes: 45, tags: [music, history], setting: indoor, price: 1, hours: "11:00-18:00",
      why: "Learn the rhythms before a show", about: "The dancer Cristina Hoyos founded this display of film and costume." }
  - { name: Tablao Los Gallos, is: show, area: Santa Cruz, at: [37.3848, -5.9884], fame: 3, minutes: 80, tags: [music], setting: indoor, price: 3, hours: "19:00-20:20,20:45-22:05", best: evening, book: advised,
      why: "A flamenco stage running since 1966", about: "A larger company than most takes turns in a small room on Plaza de Santa Cruz." }
  - { name: Alameda de Hércules, aka: [La Alameda], is: nightlife, area: Macarena, at: [37.3990, -5.9938], fame: 3, minutes: 75, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Terraces full until the small hours", about: "A promenade of 1574 with Roman columns at one end and playgrounds between the bars." }
  - { name: Guadalquivir cruise, is: boat, area: El Arenal, at: [37.3820, -5.9968], fame: 3, minutes: 70, tags: [views], setting: mixed, price: 2, daylight: true, hours: "11:00-19:00; May-Sep 11:00-21:00", kids: great,
      why: "An hour off your feet on the river", about: "Boats from the Torre del Oro pass Triana and the bridges built for Expo 92." }
  - { name: Triana Ceramics Centre, aka: [Centro Cerámica Triana], is: museum, area: Triana, at: [37.3855, -6.0046], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:30",
      why: "The kilns behind the city's tiles", about: "An old factory explains the craft, and the shops round it still sell the results." }
  - { name: San Luis de los Franceses, is: church, area: Macarena, at: [37.3982, -5.9882], fame: 2, minutes: 40, tags: [architecture, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-14:00",
      why: "Jesuit baroque set with mirrors", about: "A round, deconsecrated church with twisted columns and a chapel studded with relics." }
  - { name: Feria Market, aka: [Mercado de Feria], is: market, area: Macarena, at: [37.3993, -5.9912], fame: 2, minutes: 35, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 08:30-14:30", best: morning,
      why: "The oldest food market in town", about: "Small white halls next to a Mudéjar church, with a flea market down the street on Thursdays." }
  - { name: Royal Tobacco Factory, aka: [Real Fábrica de Tabacos], is: landmark, area: María Luisa, at: [37.3812, -5.9912], fame: 2, minutes: 25, tags: [history, architecture], setting: mixed, price: 0, hours: "Mo-Fr 09:00-20:00; Aug off",
      why: "Where Carmen rolled cigars", about: "The moated 18th-century works now belongs to the university, and its courts are open to walk through." }
  - { name: Murillo Gardens, aka: [Jardines de Murillo], is: garden, area: Santa Cruz, at: [37.3836, -5.9878], fame: 2, minutes: 25, tags: [nature], setting: outdoor, price: 0, hours: "08:00-22:00", everyDay: true,
      why: "Giant fig trees by the palace wall", about: "Tiled benches and a playground occupy what was the Alcázar's orchard." }
  - { name: Cartuja Monastery, aka: [Centro Andaluz de Arte Contemporáneo, CAAC], is: gallery, area: La Cartuja, at: [37.3983, -6.0085], fame: 2, minutes: 80, tags: [art, history], setting: mixed, price: 1, hours: "Tu-Sa 11:00-21:00; Su 10:00-15:00",
      why: "New art among cloisters and kilns", about: "A charterhouse that became an Englishman's pottery works and then the regional contemporary art centre." }
  - { name: Seville Aquarium, aka: [Acuario de Sevilla], is: aquarium, area: María Luisa, at: [37.3697, -5.9915], fame: 2, minutes: 85, tags: [animals], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Sharks, turtles and cool air", about: "The tanks follow the route of Magellan's fleet, which sailed from this river." }
  - { name: Isla Mágica, is: theme-park, area: La Cartuja, at: [37.4050, -5.9995], fame: 2, minutes: 300, tags: [adventure], setting: outdoor, price: 3, hours: "May-Oct Sa,Su 11:00-20:00; Jul-Aug 11:00-22:00", kids: great,
      why: "Pirate shows and soaking rides", about: "A mid-sized park themed on the voyages to the Americas, with a water park in summer." }
  - { name: Antiquarium, is: ruins, area: Centro, at: [37.3931, -5.9921], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-19:30; Su 10:00-13:30",
      why: "Roman streets under the Setas", about: "Mosaics and fish-salting vats came to light during digging for a car park." }
  - { name: Calle Sierpes, is: quarter, area: Centro, at: [37.3905, -5.9945], fame: 2, minutes: 40, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Fans, shawls and old shopfronts", about: "The traditional shopping street runs north from the carved front of the town hall." }
  - { name: Casa de Salinas, is: palace, area: Santa Cruz, at: [37.3870, -5.9897], fame: 2, minutes: 35, tags: [architecture], setting: mixed, price: 2, hours: "Mo-Fr 10:00-14:00",
      why: "A Renaissance house still lived in", about: "The family opens its patio, dining room and a Roman mosaic of Bacchus." }
  - { name: CaixaForum Sevilla, is: gallery, area: La Cartuja, at: [37.3925, -6.0100], fame: 1, minutes: 70, tags: [art, science], setting: indoor, price: 1, hours: "10:00-20:00",
      why: "Touring shows that open on Mondays", about: "Underground galleries at the foot of the city's one skyscraper borrow from major museums." }
eateries:
  - { name: El Rinconcillo, area: Centro, at: [37.3934, -5.9883], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "We-Mo 13:00-17:00,20:00-24:00",
      why: "Your bill in chalk, in a bar of 1670" }
  - { name: Bodega Santa Cruz, aka: [Las Columnas], area: Santa Cruz, at: [37.3863, -5.9906], cuisine: [tapas], price: 1, serves: [lunch, dinner], hours: "12:00-23:30",
      why: "Cheap plates and a pavement crowd" }
  - { name: Las Teresas, area: Santa Cruz, at: [37.3859, -5.9894], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "12:00-23:30",
      why: "Hand-cut ham since 1870" }
  - { name: Casa Morales, area: El Arenal, at: [37.3864, -5.9950], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 13:00-16:00,20:00-23:30",
      why: "Tables between huge wine jars" }
  - { name: Bodeguita Romero, area: El Arenal, at: [37.3868, -5.9957], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:30-16:00,20:00-23:30; Aug off",
      why: "The pringá roll to try first" }
  - { name: La Brunilda, area: El Arenal, at: [37.3880, -5.9992], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 13:30-16:00,20:30-23:30", book: advised,
      why: "Modern tapas behind blue doors" }
  - { name: Eslava, aka: [Espacio Eslava], area: Macarena, at: [37.3975, -5.9968], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:30-23:30",
      why: "Honeyed ribs and a famous slow egg" }
  - { name: Cañabota, area: Centro, at: [37.3938, -5.9937], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Tu-Fr 13:45-16:00,20:30-23:00; Aug off", book: required, kids: dull,
      why: "The Cádiz catch over charcoal" }
  - { name: Bar Alfalfa, area: Centro, at: [37.3903, -5.9898], cuisine: [tapas, italian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-24:00",
      why: "A tiny corner with meat-free plates" }
  - { name: Bar El Comercio, area: Centro, at: [37.3912, -5.9922], cuisine: [churros, cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 08:00-20:00", kids: great,
      why: "Coils of churros with chocolate" }
  - { name: Confitería La Campana, area: Centro, at: [37.3927, -5.9951], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "08:00-21:00",
      why: "Candied yolks and cakes since 1885" }
  - { name: Las Golondrinas, area: Triana, at: [37.3853, -6.0053], cuisine: [tapas], price: 1, serves: [lunch, dinner], hours: "Tu-Su 12:30-16:00,20:00-23:30",
      why: "Grilled pork tips and mushrooms" }
  - { name: Casa Cuesta, area: Triana, at: [37.3860, -6.0043], cuisine: [andalusian], price: 2, serves: [lunch, dinner], hours: "12:30-23:30",
      why: "Oxtail stew in a tiled dining room" }
  - { name: Blanca Paloma, area: Triana, at: [37.3835, -6.0058], cuisine: [tapas, seafood], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 13:00-16:00,20:30-23:30",
      why: "Aubergine stuffed with prawns" }
  - { name: Freiduría Puerta de la Carne, area: Santa Cruz, at: [37.3862, -5.9866], cuisine: [seafood], price: 1, serves: [lunch, dinner], hours: "13:00-16:00,20:00-23:30", kids: great,
      why: "Fried fish by weight in paper cones" }
  - { name: Vinería San Telmo, area: Santa Cruz, at: [37.3851, -5.9867], cuisine: [tapas], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-16:30,20:00-23:30", book: advised,
      why: "A terrace at the edge of the gardens" }
  - { name: Habanita, area: Centro, at: [37.3908, -5.9907], cuisine: [cuban, vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "Tu-Sa 13:00-16:00,20:00-23:00; Su 13:00-16:00",
      why: "Black beans and yuca down an alley" }
  - { name: Casa Robles, area: Santa Cruz, at: [37.3873, -5.9928], cuisine: [andalusian], price: 3, serves: [lunch, dinner], hours: "13:00-23:30", book: advised,
      why: "White cloths a street from the Giralda" }
dayTrips:
  - name: Córdoba
    aka: [Cordoba]
    at: [37.8795, -4.7800]
    by: train
    minutes: 90
    how: "Fast trains from Santa Justa take about 45 minutes and need a reserved seat."
    about: "The capital of the Umayyad caliphs, upstream on the same river."
    sights:
      - { name: Mosque-Cathedral of Córdoba, aka: [Mezquita], is: mosque, at: [37.8792, -4.7797], fame: 4, minutes: 100, tags: [architecture, history, religion], setting: indoor, price: 2, hours: "Mo-Sa 10:00-18:00; Su 08:30-11:30,15:00-18:00", book: advised,
          why: "A forest of red and white arches", about: "More than 800 columns surround a cathedral that was inserted in the 16th century." }
      - { name: Córdoba Jewish quarter, is: quarter, at: [37.8797, -4.7830], fame: 3, minutes: 60, tags: [history], setting: outdoor, price: 0, hours: "24/7",
          why: "White lanes hung with flowerpots", about: "The birthplace of Maimonides keeps a small synagogue of 1315." }
      - { name: Roman Bridge of Córdoba, is: landmark, at: [37.8768, -4.7780], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 0, hours: "24/7",
          why: "Sixteen arches below the mosque", about: "A footbridge leads past old mills to the Calahorra tower." }
    eateries:
      - { name: Casa Pepe de la Judería, at: [37.8798, -4.7817], cuisine: [andalusian], price: 2, serves: [lunch, dinner], hours: "13:00-16:00,20:00-23:00",
          why: "Fried aubergine with cane syrup" }
  - name: Cádiz
    aka: [Cadiz]
    at: [36.5298, -6.2950]
    by: train
    minutes: 125
    how: "Regional trains from Santa Justa or San Bernardo take about 100 minutes and stop beside the old town."
    about: "A salt-worn port founded by Phoenicians, with sea on every side but one."
    sights:
      - { name: Cádiz Cathedral, is: church, at: [36.5292, -6.2953], fame: 4, minutes: 65, tags: [religion, views], setting: mixed, price: 2, hours: "Mo-Sa 10:00-19:00; Su 13:30-19:00",
          why: "A yellow dome over the ocean", about: "American trade paid for it, and a ramp climbs the clock tower." }
      - { name: Torre Tavira, is: viewpoint, at: [36.5320, -6.2985], fame: 3, minutes: 50, tags: [views, science], setting: mixed, price: 1, hours: "10:00-18:00", effort: moderate, book: advised, kids: great,
          why: "The town live in a camera obscura", about: "The highest of the merchants' lookouts projects the rooftops on to a dish." }
      - { name: La Caleta, is: beach, at: [36.5303, -6.3060], fame: 3, minutes: 70, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
          why: "A cove between two forts", about: "Fishing boats bob off a white bathing pavilion on stilts." }
    eateries:
      - { name: El Faro de Cádiz, at: [36.5288, -6.3037], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "13:30-16:00,20:30-23:00",
          why: "Lacy shrimp fritters at the bar" }
  - name: Italica
    aka: [Santiponce]
    at: [37.4420, -6.0440]
    by: bus
    minutes: 50
    how: "Bus M-170 runs from Plaza de Armas to Santiponce and ends near the gate."
    about: "The Roman home town of the emperor Trajan."
    sights:
      - { name: Ruins of Italica, aka: [Italica], is: ruins, at: [37.4437, -6.0445], fame: 3, minutes: 110, tags: [history], setting: outdoor, price: 1, hours: "Tu-Su 09:00-15:00", kids: great, best: morning,
          why: "An amphitheatre for 25,000", about: "Walk the gladiators' tunnels and then broad, shadeless streets with mosaics still in place." }
      - { name: San Isidoro del Campo, is: church, at: [37.4345, -6.0370], fame: 2, minutes: 50, tags: [art, religion], setting: indoor, price: 0, hours: "Tu-Su 10:00-14:30",
          why: "A fortified monastery with murals", about: "Twin Gothic churches hold an altarpiece carved by Martínez Montañés." }
