name: Graz
depth: short
country: AT
region: europe
timeZone: Europe/Vienna
at: [47.0710, 15.4383]
categories: [city, hidden-gems]
tagline: Red roofs and a friendly alien
expect: >-
  Austria's second city has Italianate courtyards, a wooded crag in the middle and enough students to keep it awake.
  It eats well from the farms and vineyards of Styria. Shops close on Sundays and most museums on Mondays, and Eggenberg's state rooms shut for the winter.
highlights: [The clock tower on the Schlossberg, Four floors of real armour, Pumpkin seed oil on everything]
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [4, 7, 12, 17, 21, 25, 27, 26, 21, 16, 9, 4]
  lowC: [-3, -2, 2, 6, 11, 14, 16, 15, 11, 7, 2, -2]
  rainDays: [4, 5, 6, 8, 11, 11, 11, 10, 8, 7, 7, 6]
closingDays: Jan 1,Dec 24,Dec 25 off
transport: { mode: tram, kmh: 17, accessMinutes: 9, advice: "The old town is a short walk across. Trams meet at Jakominiplatz; buy hourly or 24-hour tickets from machines or the GrazMobil app." }
areas:
  - { name: Old Town, aka: [Innere Stadt], at: [47.0710, 15.4400], stay: true, about: "Lanes and courtyards below the castle hill." }
  - { name: Lend, at: [47.0735, 15.4325], stay: true, about: "Design shops and bars on the west bank." }
  - { name: Eggenberg, at: [47.0738, 15.3930], about: "A suburb around a princely park." }
hubs:
  - { name: Graz Hauptbahnhof, is: station, at: [47.0727, 15.4170], by: tram, minutes: 15, how: "Trams for Hauptplatz leave from below the forecourt." }
  - { name: Graz Airport, is: airport, code: GRZ, at: [46.9945, 15.4440], by: taxi, minutes: 25, how: "Take a taxi, or walk several minutes to the S5 train." }
dishes:
  - { name: Backhendl, for: meal, about: "Crumbed fried chicken, often on lamb's lettuce and potato." }
  - { name: Käferbohnensalat, for: snack, diets: [vegetarian, vegan], about: "Big purple beans with onion and dark green pumpkin seed oil." }
  - { name: Schilcher, for: drink, about: "A bracingly sharp rosé from western Styria." }
sights:
  - { name: Schlossberg and Clock Tower, aka: [Uhrturm, Schlossberg], is: viewpoint, area: Old Town, at: [47.0736, 15.4377], fame: 5, minutes: 90, tags: [views, history, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great, effort: moderate,
      why: "A clock whose long hand tells the hour", about: "Citizens paid Napoleon to spare the tower when he razed the fortress.", tip: "A lift and a funicular avoid the 260 steps." }
  - { name: Kunsthaus Graz, is: gallery, area: Lend, at: [47.0714, 15.4341], fame: 5, minutes: 75, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "New art inside a blue blob", about: "A moving ramp draws you into Peter Cook and Colin Fournier's nozzled creature of 2003." }
  - { name: Eggenberg Palace, aka: [Schloss Eggenberg], is: palace, area: Eggenberg, at: [47.0739, 15.3913], fame: 5, minutes: 130, tags: [history, art, architecture], setting: mixed, price: 2, hours: "Apr-Oct Tu-Su 10:00-17:00",
      why: "A calendar built with 365 windows", about: "Tours pass through 24 state rooms never wired for electric light, and peacocks roam outside." }
  - { name: Styrian Armoury, aka: [Landeszeughaus], is: museum, area: Old Town, at: [47.0697, 15.4399], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "Apr-Oct Tu-Su 10:00-17:00", kids: great,
      why: "32,000 weapons still on their racks", about: "The store was kept ready against the Ottomans; in winter it opens only for set tours." }
  - { name: Hauptplatz and Herrengasse, is: quarter, area: Old Town, at: [47.0709, 15.4383], fame: 4, minutes: 55, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Stucco fronts and hidden arcades", about: "Step through the gate of the Landhaus for its Renaissance courtyard." }
  - { name: Double spiral staircase, aka: [Grazer Burg], is: landmark, area: Old Town, at: [47.0728, 15.4428], fame: 4, minutes: 20, tags: [architecture], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Two stairs that part and meet again", about: "Masons carved it in 1499 for the Habsburg residence." }
  - { name: Graz Cathedral, is: church, area: Old Town, at: [47.0719, 15.4423], fame: 3, minutes: 30, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00; Su 13:00-16:30", everyDay: true,
      why: "Locusts, war and plague in fresco", about: "The painting of 1485 is outside, facing Ferdinand II's domed mausoleum." }
  - { name: Kaiser-Josef Market, is: market, area: Old Town, at: [47.0683, 15.4468], fame: 4, minutes: 40, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 06:00-13:00", best: morning,
      why: "Farmers with oil, apples and ham", about: "Growers sell their own produce from trestles behind the opera." }
  - { name: Murinsel, is: landmark, area: Lend, at: [47.0732, 15.4346], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A steel shell moored in the river", about: "Vito Acconci's island doubles as a footbridge and glows at night." }
  - { name: Stadtpark, is: park, area: Old Town, at: [47.0740, 15.4450], fame: 2, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Red squirrels on the old defences", about: "Students sprawl around a fountain from the Vienna world's fair." }
  - { name: Natural History Museum, aka: [Joanneumsviertel], is: museum, area: Old Town, at: [47.0688, 15.4378], fame: 2, minutes: 70, tags: [science], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "An archduke's mineral cabinets", about: "You enter by escalator through a glass cone sunk in the square." }
  - { name: Mehlplatz bars, is: nightlife, area: Old Town, at: [47.0710, 15.4410], fame: 2, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "Mo-Sa 18:00-24:00", best: evening, kids: dull,
      why: "Styrian whites on three small squares", about: "Locals call it the Bermuda Triangle." }
eateries:
  - { name: Der Steirer, area: Lend, at: [47.0692, 15.4338], cuisine: [austrian], price: 3, serves: [lunch, dinner], hours: "11:00-23:00", book: advised, why: "Fried chicken by the basket" }
  - { name: Glöckl Bräu, area: Old Town, at: [47.0708, 15.4415], cuisine: [austrian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", why: "Dumplings under the carillon" }
  - { name: Frankowitsch, area: Old Town, at: [47.0702, 15.4408], cuisine: [deli], price: 2, serves: [lunch, snack], hours: "Mo-Fr 09:00-19:00; Sa 09:00-17:00", why: "Open sandwiches and a tiny beer" }
  - { name: Ginko, area: Old Town, at: [47.0650, 15.4450], cuisine: [vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 11:30-20:30", why: "A meat-free buffet sold by weight" }
