//! Makes glibc's allocator return large freed buffers to the operating system.
//!
//! By default it raises its thresholds to the size of the largest freed buffer. Each of its arenas,
//! up to eight for each core, then keeps up to 64 MiB of freed audio samples and tensors.

/// A lower value retains less memory, and costs OCR more page faults.
const THRESHOLD_BYTES: libc::c_int = 2 << 20;

/// Call before the first thread starts.
pub fn limit_retained_memory() {
    for parameter in [libc::M_MMAP_THRESHOLD, libc::M_TRIM_THRESHOLD] {
        // SAFETY: `mallopt` takes no pointer, and no other thread is allocating.
        unsafe { libc::mallopt(parameter, THRESHOLD_BYTES) };
    }
}

#[cfg(test)]
mod tests {
    use std::fs;
    use std::hint::black_box;

    use super::*;

    const BUFFER_BYTES: usize = 16 << 20;

    fn measure_resident_bytes() -> usize {
        let status = fs::read_to_string("/proc/self/status").unwrap();
        let (_, value) = status.split_once("VmRSS:").unwrap();
        let kibibytes: usize = value.split_whitespace().next().unwrap().parse().unwrap();
        kibibytes << 10
    }

    #[test]
    fn a_freed_buffer_does_not_stay_resident() {
        limit_retained_memory();
        let initial_bytes = measure_resident_bytes();

        // The first buffer would raise the default thresholds.
        for _ in 0..2 {
            black_box(vec![1_u8; BUFFER_BYTES]);
        }

        assert!(measure_resident_bytes() < initial_bytes + BUFFER_BYTES / 2);
    }
}
