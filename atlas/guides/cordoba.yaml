name: Córdoba
aka: [Cordoba, Cordova, Cordoue]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [37.8810, -4.7795]
categories: [city]
tagline: A caliph's mosque and flowered patios
expect: "A thousand years ago Córdoba was the greatest city in western Europe, and its mosque still shows it. Day trippers crowd a few streets and leave by six. May is the month of the patios; July and August are the hottest in Spain, and many sights then close by three."
highlights: [The striped arches of the Mezquita, Geraniums in San Basilio, The Roman bridge at dusk]
bestMonths: [3, 4, 5, 10, 11]
nights: [1, 2]
climate:
  highC: [15, 17, 21, 23, 28, 33, 37, 37, 31, 25, 19, 16]
  lowC: [4, 5, 7, 10, 13, 17, 19, 20, 17, 13, 8, 5]
  rainDays: [7, 6, 5, 7, 5, 1, 0, 1, 3, 7, 6, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 22, accessMinutes: 9, advice: "The old town is for walking. Medina Azahara needs a taxi or the tourist bus, and then a shuttle from its museum." }
areas:
  - { name: Judería, aka: [San Basilio], at: [37.8790, -4.7815], stay: true, about: "White lanes between the mosque and the wall." }
  - { name: Axerquía, at: [37.8855, -4.7745], stay: true, about: "The less visited parishes to the north-east." }
  - { name: Sierra foothills, at: [37.8810, -4.8620], about: "Open slopes eight kilometres west." }
hubs:
  - { name: Córdoba station, is: station, at: [37.8885, -4.7895], by: taxi, minutes: 12, how: "Take a taxi, or walk 25 minutes through the Victoria gardens." }
  - { name: Seville Airport, is: airport, code: SVQ, at: [37.4237, -5.9003], by: train, minutes: 120, how: "Ride the airport bus to Santa Justa for a fast train." }
dishes:
  - { name: salmorejo, for: meal, about: "The city's own chilled tomato and bread cream." }
  - { name: flamenquín, for: meal, about: "Pork rolled round ham, breaded and fried." }
  - { name: Montilla fino, for: drink, about: "A dry, unfortified cousin of sherry." }
sights:
  - { name: Mosque-Cathedral, aka: [Mezquita, Mosque-Cathedral of Córdoba], is: mosque, area: Judería, at: [37.8792, -4.7797], fame: 5, minutes: 100, tags: [architecture, history, religion], setting: indoor, price: 2, hours: "Mo-Sa 10:00-18:00; Su 08:30-11:30,15:00-18:00", book: advised,
      why: "Double arches in every direction", about: "Begun in 785, it has a mihrab of Byzantine mosaic and a cathedral in its middle." }
  - { name: Roman Bridge, aka: [Roman bridge of Córdoba], is: landmark, area: Judería, at: [37.8768, -4.7780], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The mosque from across the river", about: "Egrets roost among ruined mills beside the much-rebuilt arches." }
  - { name: Jewish quarter, aka: [Calleja de las Flores], is: quarter, area: Judería, at: [37.8803, -4.7805], fame: 5, minutes: 55, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Blind alleys and blue flowerpots", about: "The lanes run west to the Almodóvar gate and a statue of Maimonides." }
  - { name: Alcázar gardens, aka: [Alcázar de los Reyes Cristianos], is: garden, area: Judería, at: [37.8768, -4.7820], fame: 4, minutes: 70, tags: [history, nature], setting: outdoor, price: 1, hours: "Tu-Su 09:30-14:30", book: advised,
      why: "Long pools and clipped cypresses", about: "Columbus petitioned Isabella at this fortress, whose rooms may be closed for works." }
  - { name: Viana Palace, aka: [Palacio de Viana], is: palace, area: Axerquía, at: [37.8886, -4.7741], fame: 4, minutes: 80, tags: [nature, architecture], setting: mixed, price: 2, hours: "Tu-Sa 10:00-19:00; Su 10:00-15:00; Jul-Aug Tu-Su 09:00-15:00",
      why: "Twelve patios in one house", about: "The marquises kept buying their neighbours for five centuries." }
  - { name: San Basilio patios, is: garden, area: Judería, at: [37.8750, -4.7850], fame: 4, minutes: 60, tags: [local-life], setting: outdoor, price: 2, hours: "Mar-Jun,Sep 15-Nov We-Mo 10:30-14:00",
      why: "Residents show off their geraniums", about: "A joint ticket opens several private courtyards." }
  - { name: Medina Azahara, aka: [Madinat al-Zahra], is: ruins, area: Sierra foothills, at: [37.8860, -4.8675], fame: 4, minutes: 160, tags: [history], setting: outdoor, price: 1, hours: "Tu-Sa 09:00-18:00; Su 09:00-15:00; Jun 21-Sep 20 Tu-Su 09:00-15:00", best: morning, effort: moderate,
      why: "A palace city that lasted 70 years", about: "Only a tenth of Abd al-Rahman III's capital has been excavated." }
  - { name: Córdoba Synagogue, is: synagogue, area: Judería, at: [37.8797, -4.7834], fame: 3, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "Tu-Su 09:00-15:00",
      why: "Hebrew psalms in Mudéjar plaster", about: "The small room of 1315 is a rare survivor in Spain." }
  - { name: Archaeological Museum, is: museum, area: Judería, at: [37.8818, -4.7782], fame: 3, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-15:00",
      why: "A Roman theatre in the basement", about: "Iberian lions and caliphal capitals stand above it." }
  - { name: Plaza de la Corredera, is: square, area: Axerquía, at: [37.8835, -4.7746], fame: 3, minutes: 40, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Cheap beer in a former bullring", about: "The arcaded rectangle lies just below the columns of a Roman temple." }
  - { name: Julio Romero de Torres Museum, is: gallery, area: Axerquía, at: [37.8810, -4.7745], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:30-14:30", kids: dull,
      why: "Brooding women with oranges", about: "The local symbolist's pictures hang in his birthplace on Plaza del Potro." }
  - { name: Calahorra Tower, is: museum, area: Judería, at: [37.8756, -4.7766], fame: 2, minutes: 50, tags: [history, views], setting: indoor, price: 1, hours: "10:00-14:00,16:30-18:00", kids: great, effort: moderate,
      why: "Models of life in al-Andalus", about: "The gate tower's roof looks back along the bridge." }
eateries:
  - { name: Taberna Salinas, area: Axerquía, at: [37.8843, -4.7757], cuisine: [andalusian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:30-16:00,20:00-23:00; Aug off",
      why: "Orange and cod salad since 1879" }
  - { name: Bar Santos, area: Judería, at: [37.8795, -4.7787], cuisine: [tapas], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "11:00-22:00",
      why: "Wedges from a tortilla like a football" }
  - { name: Casa Pepe de la Judería, area: Judería, at: [37.8798, -4.7817], cuisine: [andalusian], price: 3, serves: [lunch, dinner], hours: "13:00-16:00,20:00-23:00",
      why: "Oxtail on a roof near the tower" }
  - { name: Bodegas Campos, area: Axerquía, at: [37.8815, -4.7728], cuisine: [andalusian], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 13:30-16:00,20:30-23:00; Su 13:30-16:00", book: advised,
      why: "A street's worth of cellars and courts" }
