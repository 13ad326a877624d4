import expo.modules.zlibstreams.DeflatingStream
import expo.modules.zlibstreams.InflatingStream
import expo.modules.zlibstreams.ZlibStream
import expo.modules.zlibstreams.crc32Of
import java.util.Base64

/** Answers the calls of tests/support/drivenZlib.ts, a line each. */
fun main() {
    val streams = mutableListOf<ZlibStream>()
    for (line in generateSequence(::readLine)) {
        val (call, number, isLast, maxBytes, text) = line.split(",")
        val bytes = Base64.getDecoder().decode(text)
        val stream = streams.getOrNull(number.toInt())
        val answer =
            runCatching {
                when (call) {
                    "inflater" -> streams.add(InflatingStream())
                    "deflater" -> streams.add(DeflatingStream(number.toInt()))
                    "push" -> Base64.getEncoder().encodeToString(stream!!.push(bytes, isLast == "true", maxBytes.toInt()))
                    "hasEnded" -> stream!!.hasEnded()
                    "release" -> stream!!.close()
                    else -> crc32Of(bytes)
                }
            }
        println(answer.getOrElse { "!$it" })
    }
}
